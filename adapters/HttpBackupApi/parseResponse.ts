import type {AxiosResponse} from 'axios';
import type * as z from 'zod';
import {errorResponseSchema, type ErrorCode} from '@/contract/api';
import {BackupApiError, type BackupApiErrorReason} from '@/types/dependencies/BackupApiError';

const REASONS_BY_ERROR_CODE: Record<ErrorCode, BackupApiErrorReason> = {
  invalidRequest: 'requestRefused',
  invalidEmail: 'invalidEmail',
  wrongCode: 'wrongCode',
  expiredCode: 'expiredCode',
  unauthorized: 'unauthorized',
  backupNotFound: 'requestRefused',
  routeNotFound: 'requestRefused',
  revisionConflict: 'revisionConflict',
  payloadTooLarge: 'payloadTooLarge',
  rateLimited: 'rateLimited',
  tooManyAttempts: 'tooManyAttempts',
  serverError: 'serverError',
  mailFailed: 'mailFailed',
  databaseUnavailable: 'serverError',
};

const REASONS_BY_STATUS: Record<number, BackupApiErrorReason> = {
  401: 'unauthorized',
  408: 'timeout',
  413: 'payloadTooLarge',
  429: 'rateLimited',
  // Network Authentication Required, which only a captive portal sends.
  511: 'invalidResponse',
};

/** Classifies a response without a known error code, such as one from a proxy or a captive portal. */
function classifyStatus(status: number): BackupApiErrorReason {
  if (status < 400) {
    return 'invalidResponse';
  }
  return REASONS_BY_STATUS[status] ?? (status < 500 ? 'requestRefused' : 'serverError');
}

function getRetryAfterSeconds(response: AxiosResponse<unknown>): number | null {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header) ? Number(header) : null;
}

export function getErrorCode(response: AxiosResponse<unknown>): ErrorCode | undefined {
  return errorResponseSchema.safeParse(response.data).data?.code;
}

export function assertStatus(response: AxiosResponse<unknown>, expectedStatus: number): void {
  if (response.status === expectedStatus) {
    return;
  }
  const errorCode = getErrorCode(response);
  const reason = errorCode ? REASONS_BY_ERROR_CODE[errorCode] : classifyStatus(response.status);
  throw new BackupApiError(reason, getRetryAfterSeconds(response));
}

export function parseResponse<Body>(response: AxiosResponse<unknown>, bodySchema: z.ZodType<Body>): Body {
  assertStatus(response, 200);
  const result = bodySchema.safeParse(response.data);
  if (!result.success) {
    throw new BackupApiError('invalidResponse');
  }
  return result.data;
}
