import {useTranslation} from 'react-i18next';
import type {IconName} from '@/components/blocks/Icon/Icon';
import type {BackupSummary} from '@/services/BackupService/types/BackupSummary';
import type {ColorName} from '@/utils/theme/tokens';
import {useTimestampFormatter} from '../useTimestampFormatter';

interface BackupStatusContent {
  /** `null` shows a spinner. */
  icon: IconName | null;
  iconColor: ColorName;
  title: string;
  details: string[];
  errorMessage?: string;
}

export function useBackupStatusContent(summary: BackupSummary): BackupStatusContent {
  const {t} = useTranslation();
  const formatTimestamp = useTimestampFormatter();

  if (summary.status === 'unavailable') {
    return {
      icon: 'cloud-offline',
      iconColor: 'textMuted',
      title: t('backup.status.unavailable'),
      details: [t('backup.unavailableHint')],
    };
  }
  if (summary.status === 'signedOut') {
    const errorMessage = summary.isSessionExpired ? t('backup.errors.unauthorized') : undefined;
    return {
      icon: 'cloud',
      iconColor: 'textMuted',
      title: t('backup.status.signedOut'),
      details: [t('backup.signedOutHint')],
      errorMessage,
    };
  }

  const {email, lastBackupAt} = summary;
  const details =
    lastBackupAt === null ? [email] : [t('backup.lastBackup', {time: formatTimestamp(lastBackupAt)}), email];
  switch (summary.status) {
    case 'upToDate':
      return {icon: 'cloud-done', iconColor: 'success', title: t('backup.status.upToDate'), details};
    case 'neverBackedUp':
    case 'changesNotBackedUp':
      return {icon: 'cloud-upload', iconColor: 'primary', title: t(`backup.status.${summary.status}`), details};
    case 'running':
      return {icon: null, iconColor: 'primary', title: t(`backup.status.running.${summary.operation}`), details};
    case 'failed':
      return {
        icon: 'cloud-offline',
        iconColor: 'error',
        title: t(`backup.status.failed.${summary.operation}`),
        details,
        errorMessage: t(`backup.errors.${summary.reason}`),
      };
  }
}
