import type {Session} from '@/contract/api';
import type {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import {getFailureReason} from '@/services/OperationLock/getFailureReason';
import type {BackupApi} from '@/types/dependencies/BackupApi';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import type {TokenStore} from '@/types/dependencies/TokenStore';

/** Owns the session token, and keeps it in memory for synchronous reads. Callers hold the `OperationLock`. */
export class SessionService {
  private token: string | null = null;

  constructor(
    private readonly backupApi: BackupApi | null,
    private readonly tokenStore: TokenStore,
    private readonly stateStore: BackupStateStore,
  ) {}

  isApiAvailable(): boolean {
    return this.backupApi !== null;
  }

  getApi(): BackupApi {
    if (this.backupApi === null) {
      throw new Error('backupApi is null: this build has no API URL');
    }
    return this.backupApi;
  }

  isSignedIn(): boolean {
    return this.token !== null;
  }

  async loadSession(): Promise<void> {
    const {userId, isSessionExpired} = this.stateStore.getState();
    // The iOS keychain outlives an uninstall, which leaves a token without a userId.
    if (userId === null || isSessionExpired) {
      await this.discardStaleToken();
      return;
    }
    // A read failure must not block the launch. The user is signed out until the next launch or sign-in.
    this.setToken(await this.tokenStore.getToken().catch(() => null));
  }

  async startSession({token, userId}: Session, email: string): Promise<void> {
    // In this order, an interruption never leaves one user's token stored beside another user's state.
    await this.endSession();
    if (userId !== this.stateStore.getState().userId) {
      this.stateStore.resetState();
    }
    this.stateStore.updateState({userId, email, isSessionExpired: false, status: 'idle', lastError: null});
    await this.tokenStore.setToken(token);
    this.setToken(token);
  }

  async endSession(): Promise<void> {
    await this.tokenStore.deleteToken();
    this.revokeTokenInBackground();
    this.setToken(null);
  }

  /** The outcome is ignored, so that the caller works offline. A token that is not revoked expires on the server. */
  revokeTokenInBackground(): void {
    if (this.token !== null) {
      void Promise.allSettled([this.backupApi?.revokeSession(this.token)]);
    }
  }

  /**
   * Requires a stored state without a `userId` or with `isSessionExpired`. It never rejects, because in that state
   * `loadSession` repeats a failed deletion at the next launch.
   */
  async discardStaleToken(): Promise<void> {
    this.setToken(null);
    await Promise.allSettled([this.tokenStore.deleteToken()]);
  }

  /** Sends `request` with the session token. A 401 reply signs the user out. */
  async sendAuthorizedRequest<Result>(request: (api: BackupApi, token: string) => Promise<Result>): Promise<Result> {
    const api = this.getApi();
    if (this.token === null) {
      throw new BackupApiError('unauthorized');
    }
    try {
      return await request(api, this.token);
    } catch (error) {
      if (getFailureReason(error) === 'unauthorized') {
        this.stateStore.updateState({isSessionExpired: true});
        await this.discardStaleToken();
      }
      throw error;
    }
  }

  private setToken(token: string | null): void {
    this.token = token;
    this.stateStore.notifyListeners();
  }
}
