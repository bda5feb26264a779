import type {TFunction} from 'i18next';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import {BackupApiError} from '@/types/dependencies/BackupApiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function formatDuration(seconds: number, t: TFunction): string {
  if (seconds > SECONDS_PER_HOUR) {
    return t('signIn.hours', {count: Math.ceil(seconds / SECONDS_PER_HOUR)});
  }
  if (seconds > SECONDS_PER_MINUTE) {
    return t('signIn.minutes', {count: Math.ceil(seconds / SECONDS_PER_MINUTE)});
  }
  return t('signIn.seconds', {count: seconds});
}

export function getSignInErrorMessage(error: Error, t: TFunction): string {
  if (error instanceof BackupApiError && error.retryAfterSeconds) {
    const duration = formatDuration(error.retryAfterSeconds, t);
    return t(error.reason === 'tooManyAttempts' ? 'signIn.tooManyAttemptsRetryIn' : 'signIn.rateLimitedRetryIn', {
      duration,
    });
  }
  return t(`backup.errors.${getFailureReason(error)}`);
}
