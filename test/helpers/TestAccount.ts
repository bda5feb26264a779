import {FakeBackupApi} from '@/dev/FakeBackupApi/FakeBackupApi';
import {advanceTime, fillField, pressButton} from './userActions';

/** An account on a fake API, with the steps that sign in to it through the screens. */
export class TestAccount {
  readonly email = 'fan@example.com';
  readonly backupApi = new FakeBackupApi({onCodeIssued: (_, code) => (this.latestCode = code)});
  latestCode = '';

  async requestCode() {
    await fillField('Email', this.email);
    await pressButton('Send code');
  }

  async enterCode(code = this.latestCode) {
    await fillField('Six-digit code', code);
    await advanceTime();
  }

  async enterWrongCode() {
    await this.enterCode(this.latestCode === '000000' ? '111111' : '000000');
  }

  async signIn() {
    await this.requestCode();
    await this.enterCode();
  }
}
