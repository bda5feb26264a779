import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {Icon} from '@/components/blocks/Icon/Icon';
import {useRecentPerformers} from '@/hooks/useRecentPerformers';
import {joinDetails} from '@/utils/text/joinDetails';
import {hasNamesake, selectChipPerformers} from '../performerChips';
import {PerformerSheet} from './PerformerSheet';

interface PerformerPickerProps {
  selectedId: string;
  onSelect: (performerId: string) => void;
  onAdd?: () => void;
}

export const PerformerPicker: FC<PerformerPickerProps> = ({selectedId, onSelect, onAdd}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const performers = useRecentPerformers().filter((performer) => !performer.archived || performer.id === selectedId);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {selectChipPerformers(performers, selectedId).map((performer) => {
        const group = hasNamesake(performer, performers) ? performer.group : null;
        return (
          <Chip
            key={performer.id}
            label={performer.name}
            detail={group}
            accessibilityLabel={joinDetails([performer.name, group])}
            leading={<ColorDot color={performer.color} size={12} />}
            isSelected={performer.id === selectedId}
            className="max-w-[48%]"
            onPress={() => onSelect(performer.id)}
          />
        );
      })}
      <View className="flex-row items-center gap-2">
        <Chip
          role="button"
          label={t('records.allPerformers', {performerCount: performers.length})}
          accessibilityLabel={t('records.choosePerformer')}
          leading={<Icon name="search" size={16} />}
          onPress={() => setIsSheetOpen(true)}
        />
        {onAdd && (
          <Chip
            role="button"
            accessibilityLabel={t('performers.addPerformer')}
            leading={<Icon name="add" color="primary" />}
            onPress={onAdd}
          />
        )}
      </View>
      {isSheetOpen && (
        <PerformerSheet
          performers={performers}
          selectedId={selectedId}
          onSelect={(performerId) => {
            onSelect(performerId);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
