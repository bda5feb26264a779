import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ErrorCode, ErrorResponse} from '@/contract/api';
import {ApiError} from './ApiError';

const ERROR_CODES_BY_FIELD: Record<string, ErrorCode> = {'/email': 'invalidEmail', '/code': 'wrongCode'};

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const firstIssue = error.validation?.[0];
  if (firstIssue) {
    return new ApiError(ERROR_CODES_BY_FIELD[firstIssue.instancePath] ?? 'invalidRequest', error.message);
  }
  if (error.statusCode === 413) {
    return new ApiError('payloadTooLarge', `body must have at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('serverError', 'internal server error', {cause: error});
}

export function sendErrorResponse(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message, statusCode, retryAfterSeconds, cause} = convertToApiError(error, request);
  if (statusCode >= 500) {
    request.log.error({err: cause}, message);
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('Retry-After', retryAfterSeconds);
  }
  reply.code(statusCode).send({code, message} satisfies ErrorResponse);
}
