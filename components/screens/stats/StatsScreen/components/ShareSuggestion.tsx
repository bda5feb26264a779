import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {InstantPrint} from '@/components/blocks/InstantPrint/InstantPrint';
import {Text} from '@/components/blocks/Text/Text';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import {usePalette} from '@/hooks/usePalette';
import type {YearMonth} from '@/utils/date/yearMonth';

interface ShareSuggestionProps {
  month: YearMonth;
  onOpen: () => void;
  onDismiss: () => void;
}

export const ShareSuggestion: FC<ShareSuggestionProps> = ({month, onOpen, onDismiss}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const formatDate = useDateFormatter();

  return (
    <Card className="mb-3 flex-row items-center gap-4 bg-primaryMuted py-0 pr-0">
      <InstantPrint width={40} color={palette.primary} icon="sparkles" style={{transform: [{rotate: '-6deg'}]}} />
      <View className="flex-1 items-start pb-1 pt-4">
        <Text variant="label" className="-mb-1.5 pr-2">
          {t('stats.suggestion.title', {month: formatDate(month, 'month')})}
        </Text>
        <Button variant="text" label={t('stats.suggestion.action')} onPress={onOpen} />
      </View>
      <IconButton
        icon="close"
        size={20}
        color="textMuted"
        label={t('stats.suggestion.dismiss')}
        className="-ml-4 self-start"
        onPress={onDismiss}
      />
    </Card>
  );
};
