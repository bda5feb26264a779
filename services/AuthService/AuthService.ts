import {emailSchema, type EmailLocale} from '@/contract/api';
import type {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import type {OperationLock} from '@/services/OperationLock/OperationLock';
import type {SessionService} from '@/services/SessionService/SessionService';

/** Takes `email` and `code` as typed. No method changes a performer, a category or a record. */
export class AuthService {
  constructor(
    private readonly sessionService: SessionService,
    private readonly stateStore: BackupStateStore,
    private readonly operationLock: OperationLock,
  ) {}

  async requestCode(email: string, locale: EmailLocale): Promise<void> {
    await this.sessionService.getApi().requestCode(email, locale);
  }

  verifyCode(email: string, code: string): Promise<void> {
    return this.operationLock.runExclusive(async () => {
      const session = await this.sessionService.getApi().verifyCode(email, code);
      await this.sessionService.startSession(session, emailSchema.parse(email));
    });
  }

  /** Resolves without waiting for the server. */
  signOut(): Promise<void> {
    return this.operationLock.runExclusive(() => this.sessionService.endSession());
  }

  deleteAccount(): Promise<void> {
    return this.operationLock.runExclusive(async () => {
      await this.sessionService.sendAuthorizedRequest((api, token) => api.deleteAccount(token));
      this.stateStore.resetState();
      await this.sessionService.discardStaleToken();
    });
  }
}
