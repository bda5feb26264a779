import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Toggle} from '@/components/blocks/Toggle/Toggle';
import {useContainer} from '@/hooks/useContainer';
import {useSettings} from '@/hooks/useSettings';
import type {ReminderKind} from '@/services/ReminderService/reminder';
import {useReminderMutation} from '../useReminderMutation';
import {TimeSheet} from './TimeSheet';

interface ReminderRowProps {
  kind: ReminderKind;
  icon: IconName;
}

export const ReminderRow: FC<ReminderRowProps> = ({kind, icon}) => {
  const {t} = useTranslation();
  const {reminderService} = useContainer();
  const [reminders] = useSettings('reminders');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const enabledChange = useReminderMutation((isEnabled: boolean) =>
    reminderService.setReminderEnabled(kind, isEnabled),
  );
  const timeChange = useReminderMutation((time: string) => reminderService.setReminderTime(kind, time));
  // The pending value keeps the switch from moving back while the permission prompt is open.
  const isEnabled = enabledChange.isPending ? enabledChange.variables : reminders[`${kind}Enabled`];
  const time = reminders[`${kind}Time`];
  const label = t(`reminders.${kind}.label`);

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-1">
      <Icon name={icon} size={22} color="primary" />
      <Text className="flex-1" maxFontSizeMultiplier={1.5} aria-hidden>
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={t('reminders.timeLabel', {label, time})}
        className="min-h-11 justify-center active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <View className="rounded-field bg-field px-3 py-1.5">
          <Text
            variant={isEnabled ? 'label' : 'body'}
            isTabular
            maxFontSizeMultiplier={1.25}
            className={isEnabled ? undefined : 'text-textMuted'}
          >
            {time}
          </Text>
        </View>
      </Pressable>
      <Toggle label={label} value={isEnabled} onChange={(value) => enabledChange.mutate(value)} />
      {isSheetOpen && (
        <TimeSheet
          title={label}
          description={t(`reminders.${kind}.description`)}
          initialTime={time}
          onSave={(selectedTime) => {
            timeChange.mutate(selectedTime);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
