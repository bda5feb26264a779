export type BackupApiErrorReason =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'revisionConflict'
  | 'payloadTooLarge'
  | 'rateLimited'
  | 'invalidEmail'
  | 'wrongCode'
  | 'expiredCode'
  | 'tooManyAttempts'
  | 'mailFailed'
  | 'requestRefused'
  | 'serverError'
  | 'invalidResponse'
  | 'unsupportedFormat';

export class BackupApiError extends Error {
  constructor(
    readonly reason: BackupApiErrorReason,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`backup API request failed with reason ${reason}`);
    this.name = 'BackupApiError';
  }
}
