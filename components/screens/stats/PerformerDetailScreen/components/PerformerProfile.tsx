import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {Chip} from '@/components/blocks/Chip/Chip';
import {Icon} from '@/components/blocks/Icon/Icon';
import {InstantPrint} from '@/components/blocks/InstantPrint/InstantPrint';
import {Text} from '@/components/blocks/Text/Text';
import type {LocalDate} from '@/contract/fields';
import type {Performer} from '@/contract/models';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {joinDetails} from '@/utils/text/joinDetails';

const MAX_TITLE_SIZE_NAME_LENGTH = 16;

interface PerformerProfileProps {
  performer: Performer;
  firstDate: LocalDate | null;
  filterName: string | null;
  onRemoveFilter: () => void;
}

export const PerformerProfile: FC<PerformerProfileProps> = ({performer, firstDate, filterName, onRemoveFilter}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();
  const details = joinDetails([performer.group, performer.archived && t('performers.archived')]);

  return (
    <View className="items-start gap-2 pb-3">
      <View className="flex-row items-center gap-5 self-stretch pb-1 pl-2 pt-2">
        <InstantPrint width={72} color={performer.color} style={{transform: [{rotate: '-5deg'}]}} />
        <View className="flex-1">
          <Text
            variant={countGraphemes(performer.name) > MAX_TITLE_SIZE_NAME_LENGTH ? 'heading' : 'title'}
            role="heading"
          >
            {performer.name}
          </Text>
          {details !== '' && <Text className="text-textMuted">{details}</Text>}
          {firstDate !== null && (
            <Text variant="caption">{t('stats.detail.firstPhoto', {date: formatDate(firstDate, 'yearMonthDay')})}</Text>
          )}
        </View>
      </View>
      {filterName !== null && (
        <Chip
          role="button"
          isSelected
          label={filterName}
          accessibilityLabel={t('stats.detail.removeFilter', {name: filterName})}
          trailing={<Icon name="close" size={16} color="primary" />}
          className="max-w-full"
          onPress={onRemoveFilter}
        />
      )}
    </View>
  );
};
