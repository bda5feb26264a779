import type {Config} from '@/server/configSchema';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {AccountService} from './AccountService/AccountService';
import {BackupStore} from './BackupStore/BackupStore';
import {SignInLimiter} from './SignInLimiter/SignInLimiter';
import {SignInMailer} from './SignInMailer/SignInMailer';
import {SignInService} from './SignInService/SignInService';

export interface ServerServices {
  accountService: AccountService;
  backupStore: BackupStore;
  signInMailer: SignInMailer;
  signInService: SignInService;
}

export function createServerServices(database: ServerDatabase, config: Config): ServerServices {
  const signInMailer = new SignInMailer(config.SMTP_URL, config.MAIL_FROM);
  return {
    accountService: new AccountService(database),
    backupStore: new BackupStore(database),
    signInMailer,
    signInService: new SignInService(database, new SignInLimiter(database), signInMailer, config.AUTH_SECRET),
  };
}
