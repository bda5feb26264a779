import {DrizzleQueryError} from 'drizzle-orm';

interface ErrorWithCodes extends Error {
  /** A Node.js, Nodemailer or SQLSTATE code. */
  code?: string;
  /** An SMTP reply code. */
  responseCode?: number;
}

type SerializedError = {type: string; message: string; stack: string};

/**
 * Replaces an error's message with its codes in the log. The messages of Drizzle, PostgreSQL and SMTP servers quote
 * query parameters and recipients, which are users' data.
 */
export function serializeError(error: ErrorWithCodes): SerializedError {
  if (error instanceof DrizzleQueryError && error.cause) {
    return serializeError(error.cause);
  }
  return {
    type: error.constructor.name,
    message: [error.code, error.responseCode].filter(Boolean).join(' '),
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n') ?? '',
  };
}
