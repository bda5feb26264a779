import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {Icon} from '@/components/blocks/Icon/Icon';
import {useRecentPerformers} from '@/hooks/useRecentPerformers';
import {findNamesakes, selectChipPerformers} from '../performerChips';
import {PerformerChip} from './PerformerChip';
import {PerformerSheet} from './PerformerSheet';

interface PerformerPickerProps {
  selectedId: string;
  storedId?: string;
  onSelect: (performerId: string) => void;
  onAdd?: () => void;
}

export const PerformerPicker: FC<PerformerPickerProps> = ({selectedId, storedId, onSelect, onAdd}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const performers = useRecentPerformers().filter((performer) => !performer.archived || performer.id === storedId);
  const namesakes = findNamesakes(performers);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {selectChipPerformers(performers, selectedId).map((performer) => (
        <PerformerChip
          key={performer.id}
          id={performer.id}
          name={performer.name}
          group={namesakes.includes(performer) ? performer.group : null}
          color={performer.color}
          isSelected={performer.id === selectedId}
          onSelect={onSelect}
        />
      ))}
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
