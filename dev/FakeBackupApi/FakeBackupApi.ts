import {emailSchema, signInCodeSchema, type BackupVersion, type RemoteBackup, type Session} from '@/contract/api';
import {
  MAX_ATTEMPTS_PER_CODE,
  RESEND_COOLDOWN_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@/contract/limits';
import {snapshotSchema, type Snapshot} from '@/contract/snapshot';
import type {BackupApi} from '@/types/dependencies/BackupApi';
import {BackupApiError, type BackupApiErrorReason} from '@/types/dependencies/BackupApiError';
import uuid from 'react-native-uuid';
import type * as z from 'zod';

const SLOW_RESPONSE_DELAY_MS = 4000;

interface IssuedCode {
  code: string;
  issuedAtMs: number;
  failedAttemptCount: number;
  isUsed: boolean;
}

/** JSON-serializable, so that a caller can persist it. */
export interface FakeBackupApiState {
  codesByEmail: Record<string, IssuedCode>;
  userIdsByEmail: Record<string, string>;
  emailsByToken: Record<string, string>;
  backupsByEmail: Record<string, RemoteBackup>;
}

interface FakeBackupApiSwitches {
  offline: boolean;
  slow: boolean;
  /** Affects only the methods that take a token, so that signing in again works. */
  unauthorized: boolean;
  serverError: boolean;
}

interface FakeBackupApiOptions {
  onCodeIssued?: (email: string, code: string) => void;
  initialState?: FakeBackupApiState;
  onStateChange?: (state: FakeBackupApiState) => void;
}

/** The result is a deep copy of `input`, as if it had crossed the network. */
function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, reason: BackupApiErrorReason): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new BackupApiError(reason);
  }
  return result.data;
}

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function getCooldownSeconds(issuedCode: IssuedCode): number {
  return Math.max(0, Math.ceil(RESEND_COOLDOWN_SECONDS - (Date.now() - issuedCode.issuedAtMs) / 1000));
}

/** The backup server in memory, without its daily limits, body limit and token expiry. */
export class FakeBackupApi implements BackupApi {
  readonly switches: FakeBackupApiSwitches = {offline: false, slow: false, unauthorized: false, serverError: false};
  private readonly state: FakeBackupApiState;

  constructor(private readonly options: FakeBackupApiOptions = {}) {
    const emptyState = {codesByEmail: {}, userIdsByEmail: {}, emailsByToken: {}, backupsByEmail: {}};
    this.state = cloneJson(options.initialState ?? emptyState);
  }

  /** Stores `snapshot` under a new revision, as if another phone of that account had uploaded it. */
  seedBackup(email: string, snapshot: Snapshot): BackupVersion {
    return this.storeBackup(emailSchema.parse(email), snapshotSchema.parse(snapshot));
  }

  async requestCode(emailInput: string): Promise<void> {
    await this.simulateNetwork();
    const email = parseInput(emailSchema, emailInput, 'invalidEmail');
    const previousCode = this.state.codesByEmail[email];
    if (previousCode && getCooldownSeconds(previousCode) > 0) {
      throw new BackupApiError('rateLimited', getCooldownSeconds(previousCode));
    }
    const code = Array.from({length: SIGN_IN_CODE_LENGTH}, () => Math.floor(Math.random() * 10)).join('');
    this.state.codesByEmail[email] = {code, issuedAtMs: Date.now(), failedAttemptCount: 0, isUsed: false};
    this.publishState();
    this.options.onCodeIssued?.(email, code);
  }

  async verifyCode(emailInput: string, codeInput: string): Promise<Session> {
    await this.simulateNetwork();
    const email = parseInput(emailSchema, emailInput, 'invalidEmail');
    this.consumeCode(email, parseInput(signInCodeSchema, codeInput, 'wrongCode'));
    const session = {token: uuid.v4(), userId: this.state.userIdsByEmail[email] ?? uuid.v4()};
    this.state.userIdsByEmail[email] = session.userId;
    this.state.emailsByToken[session.token] = email;
    this.publishState();
    return session;
  }

  async uploadBackup(token: string, baseRevision: string | null, snapshotInput: Snapshot): Promise<BackupVersion> {
    await this.simulateNetwork();
    const email = this.authenticateToken(token);
    const snapshot = parseInput(snapshotSchema, snapshotInput, 'requestRefused');
    const storedBackup = this.state.backupsByEmail[email];
    if (storedBackup && storedBackup.revision !== baseRevision) {
      throw new BackupApiError('revisionConflict');
    }
    return this.storeBackup(email, snapshot);
  }

  async downloadBackup(token: string): Promise<RemoteBackup | null> {
    await this.simulateNetwork();
    return cloneJson(this.state.backupsByEmail[this.authenticateToken(token)] ?? null);
  }

  async revokeSession(token: string): Promise<void> {
    await this.simulateNetwork();
    this.authenticateToken(token);
    delete this.state.emailsByToken[token];
    this.publishState();
  }

  async deleteAccount(token: string): Promise<void> {
    await this.simulateNetwork();
    const email = this.authenticateToken(token);
    const otherSessions = Object.entries(this.state.emailsByToken).filter(([, tokenEmail]) => tokenEmail !== email);
    this.state.emailsByToken = Object.fromEntries(otherSessions);
    delete this.state.userIdsByEmail[email];
    delete this.state.backupsByEmail[email];
    this.publishState();
  }

  private async simulateNetwork(): Promise<void> {
    if (this.switches.offline) {
      throw new BackupApiError('offline');
    }
    if (this.switches.slow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    if (this.switches.serverError) {
      throw new BackupApiError('serverError');
    }
  }

  private authenticateToken(token: string): string {
    const email = this.state.emailsByToken[token];
    if (this.switches.unauthorized || !email) {
      throw new BackupApiError('unauthorized');
    }
    return email;
  }

  private consumeCode(email: string, code: string): void {
    const issuedCode = this.state.codesByEmail[email];
    if (!issuedCode || issuedCode.isUsed || Date.now() - issuedCode.issuedAtMs >= SIGN_IN_CODE_TTL_MINUTES * 60_000) {
      throw new BackupApiError('expiredCode');
    }
    if (issuedCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new BackupApiError('tooManyAttempts', getCooldownSeconds(issuedCode));
    }
    if (issuedCode.code !== code) {
      issuedCode.failedAttemptCount += 1;
      this.publishState();
      throw new BackupApiError('wrongCode');
    }
    issuedCode.isUsed = true;
  }

  private storeBackup(email: string, snapshot: Snapshot): BackupVersion {
    const version = {revision: uuid.v4(), updatedAt: new Date().toISOString()};
    this.state.backupsByEmail[email] = {...version, snapshot};
    this.publishState();
    return version;
  }

  private publishState(): void {
    this.options.onStateChange?.(cloneJson(this.state));
  }
}
