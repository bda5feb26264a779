export const MIN_PHOTO_COUNT = 1;
export const MAX_PHOTO_COUNT = 999;

// Text limits count grapheme clusters.
export const MAX_PERFORMER_NAME_LENGTH = 40;
export const MAX_GROUP_LENGTH = 40;
export const MAX_CATEGORY_NAME_LENGTH = 20;
export const MAX_MEMO_LENGTH = 200;

export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const RESEND_COOLDOWN_SECONDS = 60;

export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_AUTH_BODY_BYTES = 1024;
export const MAX_BACKUP_BODY_BYTES = 40 * 1024 * 1024;
