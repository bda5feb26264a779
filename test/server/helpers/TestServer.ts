import {HttpBackupApi} from '@/adapters/HttpBackupApi/HttpBackupApi';
import {ServerProcess, type Environment} from './ServerProcess';
import {SmtpInbox} from './SmtpInbox';
import {TemporaryDatabase} from './TemporaryDatabase';

/** The real server on a free loopback port, with its own database and SMTP inbox. It needs no test runner. */
export class TestServer {
  database: TemporaryDatabase;
  inbox: SmtpInbox;
  process: ServerProcess;
  baseUrl: string;
  api: HttpBackupApi;
  private readonly processes: ServerProcess[] = [];

  /** Call `stopServer` afterwards, also when this rejects. */
  async startServer(environment: Environment = {}) {
    this.database = await TemporaryDatabase.create();
    this.inbox = await SmtpInbox.create();
    this.process = this.spawnInstance(environment);
    this.baseUrl = await this.process.waitForBaseUrl();
    this.api = new HttpBackupApi({baseUrl: this.baseUrl});
  }

  /** Starts a server process on the same database and inbox. */
  spawnInstance(environment: Environment = {}) {
    const serverProcess = new ServerProcess({
      DATABASE_URL: this.database.url,
      SMTP_URL: this.inbox.url,
      MAIL_FROM: 'Nanmai <no-reply@example.com>',
      AUTH_SECRET: 'test-secret-with-at-least-32-characters',
      PORT: '0',
      ...environment,
    });
    this.processes.push(serverProcess);
    return serverProcess;
  }

  /** Resolves to the code in the email. */
  async requestCode(email: string) {
    await this.api.requestCode(email, 'en');
    return this.inbox.getLatestCode(email);
  }

  async signIn(email: string) {
    return this.api.verifyCode(email, await this.requestCode(email));
  }

  /** Moves every stored expiry earlier, which has the same effect on the server as `seconds` passing. */
  async advanceTime(seconds: number) {
    await this.database.runQuery(`
      UPDATE sign_in_codes SET expires_at = expires_at - make_interval(secs => ${seconds});
      UPDATE sessions SET expires_at = expires_at - make_interval(secs => ${seconds});
      UPDATE rate_limits SET expire = expire - ${seconds * 1000};
    `);
  }

  async resetState() {
    this.inbox.emails = [];
    this.inbox.isRejecting = false;
    await this.database.setConnectionsAllowed(true);
    await this.database.runQuery('DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM rate_limits');
    this.process.output = '';
  }

  async stopServer() {
    await Promise.all(this.processes.map((serverProcess) => serverProcess.stopProcess()));
    await this.inbox?.stopServer();
    await this.database?.dropDatabase();
  }
}
