import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '@/utils/toast';
import {useContainer} from './useContainer';
import {useForegroundListener} from './useForegroundListener';

/** Reschedules at launch, after a language change and on return to the foreground, which covers a new time zone. */
export function useReminderRescheduling(): void {
  const {t} = useTranslation();
  const {reminderService} = useContainer();
  const rescheduleReminders = useCallback(() => {
    reminderService.rescheduleReminders().catch(() => showErrorToast(t('reminders.failed')));
  }, [reminderService, t]);

  useEffect(rescheduleReminders, [rescheduleReminders]);
  useForegroundListener(rescheduleReminders);
}
