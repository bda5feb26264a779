import {useQuery} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '@/components/blocks/ActionRow/ActionRow';
import {PermissionNotice} from '@/components/blocks/PermissionNotice/PermissionNotice';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Section} from '@/components/blocks/Section/Section';
import {useContainer} from '@/hooks/useContainer';
import {useForegroundListener} from '@/hooks/useForegroundListener';
import {REMINDER_STATUS_KEY, useReminderMutation} from '../useReminderMutation';
import {ReminderRow} from './ReminderRow';

export const RemindersSection: FC = () => {
  const {t} = useTranslation();
  const {reminderService} = useContainer();
  const {data: status, refetch} = useQuery({
    queryKey: REMINDER_STATUS_KEY,
    queryFn: () => reminderService.getStatus(),
    staleTime: 0,
  });
  const exactAlarmRequest = useReminderMutation(() => reminderService.requestExactAlarmPermission());
  useForegroundListener(refetch);

  return (
    <Section title={t('reminders.title')}>
      <RowGroup>
        <ReminderRow kind="monthEnd" icon="moon-outline" />
        <ReminderRow kind="monthStart" icon="sunny-outline" />
        {status?.canRequestExactAlarm && (
          <ActionRow
            icon="alarm-outline"
            title={t('reminders.exactAlarm.title')}
            subtitle={t('reminders.exactAlarm.message')}
            value={t('reminders.exactAlarm.action')}
            onPress={() => exactAlarmRequest.mutate()}
          />
        )}
      </RowGroup>
      {status?.areNotificationsBlocked && (
        <PermissionNotice icon="notifications-off-outline" message={t('reminders.blocked')} />
      )}
    </Section>
  );
};
