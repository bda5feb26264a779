import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {formatTwoDigits} from '@/utils/formatNumber';
import {NumberWheel} from './NumberWheel';

interface TimeSheetProps {
  title: string;
  description: string;
  /** HH:mm. */
  initialTime: string;
  onSave: (time: string) => void;
  onClose: () => void;
}

export const TimeSheet: FC<TimeSheetProps> = ({title, description, initialTime, onSave, onClose}) => {
  const {t} = useTranslation();
  const [hour, setHour] = useState(Number(initialTime.slice(0, 2)));
  const [minute, setMinute] = useState(Number(initialTime.slice(3)));

  return (
    <Sheet title={title} closeLabel={t('common.cancel')} isContentDraggable={false} onClose={onClose}>
      <View className="gap-3 px-4">
        <Text variant="caption">{description}</Text>
        <View className="flex-row items-center justify-center">
          <View className="absolute inset-x-0 h-11 rounded-field bg-field" />
          <NumberWheel label={t('reminders.hour')} valueCount={24} initialValue={hour} onChange={setHour} />
          <Text variant="heading" allowFontScaling={false} aria-hidden>
            :
          </Text>
          <NumberWheel label={t('reminders.minute')} valueCount={60} initialValue={minute} onChange={setMinute} />
        </View>
        <Button
          label={t('reminders.setTime')}
          onPress={() => onSave(`${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`)}
        />
      </View>
    </Sheet>
  );
};
