import type {ErrorCode} from '@/contract/api';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidEmail: 400,
  wrongCode: 400,
  expiredCode: 400,
  unauthorized: 401,
  backupNotFound: 404,
  routeNotFound: 404,
  revisionConflict: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  tooManyAttempts: 429,
  serverError: 500,
  mailFailed: 503,
  databaseUnavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.statusCode = STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
