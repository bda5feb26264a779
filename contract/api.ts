import * as z from 'zod';
import {timestampSchema} from './fields';
import {MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH} from './limits';
import {snapshotSchema} from './snapshot';

// Text copied from an email or a contact card can hold zero-width and directional characters.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
// A Japanese keyboard enters a hyphen as U+2212 (minus sign) or U+30FC (prolonged sound mark).
const CODE_SEPARATORS = /[\s\p{Pd}\u2212\u30FC]/gu;
// Unlike z.email(), this accepts the consecutive and trailing dots that Japanese carriers issued in local parts.
const EMAIL_PATTERN = /^[a-z0-9_'+=&/.-]+@(?:[a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
}

export const emailSchema = z
  .string()
  .overwrite(normalizeInput)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, {abort: true})
  .regex(EMAIL_PATTERN, 'must be exactly one email address');

export const signInCodeSchema = z
  .string()
  .overwrite((text) => normalizeInput(text).replace(CODE_SEPARATORS, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must have exactly ${SIGN_IN_CODE_LENGTH} digits`);

const emailLocaleSchema = z.enum(['en', 'ja']);
const revisionSchema = z.uuid();

export const codeRequestSchema = z.object({email: emailSchema, locale: emailLocaleSchema.default('en')});
export const verificationRequestSchema = z.object({email: emailSchema, code: signInCodeSchema});
export const uploadRequestSchema = z.object({baseRevision: revisionSchema.nullable(), snapshot: snapshotSchema});

export const sessionSchema = z.object({token: z.string().min(1), userId: z.uuid()});
export const backupVersionSchema = z.object({revision: revisionSchema, updatedAt: timestampSchema});
export const remoteBackupSchema = backupVersionSchema.extend({snapshot: snapshotSchema});

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'invalidEmail',
    'wrongCode',
    'expiredCode',
    'unauthorized',
    'backupNotFound',
    'routeNotFound',
    'revisionConflict',
    'payloadTooLarge',
    'rateLimited',
    'tooManyAttempts',
    'serverError',
    'mailFailed',
    'databaseUnavailable',
  ]),
  message: z.string(),
});

export type EmailLocale = z.infer<typeof emailLocaleSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type BackupVersion = z.infer<typeof backupVersionSchema>;
export type RemoteBackup = z.infer<typeof remoteBackupSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['code'];
