import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {waitUntil} from './waitUntil';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
// The arguments of `npm run server`, without its env file.
const NODE_ARGUMENTS = ['--max-semi-space-size=8', '--import', 'tsx', 'server/main.ts'];
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export type Environment = Record<string, string | undefined>;

/** server/main.ts as a child process that sees only the given environment variables. */
export class ServerProcess {
  /** Standard output and standard error. */
  output = '';
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;

  constructor(environment: Environment) {
    this.child = spawn(process.execPath, NODE_ARGUMENTS, {
      cwd: REPOSITORY_ROOT,
      env: environment,
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(([exitCode]) => exitCode);
  }

  async waitForBaseUrl() {
    await waitUntil(() => LISTENING_PATTERN.test(this.output) || this.child.stderr.closed);
    const baseUrl = this.output.match(LISTENING_PATTERN)?.[1];
    if (!baseUrl) {
      throw new Error(`server exited before it listened:\n${this.output}`);
    }
    return baseUrl;
  }

  waitForOutput(text: string) {
    return waitUntil(() => this.output.includes(text));
  }

  /** Sends SIGTERM and resolves to the exit code. */
  stopProcess() {
    this.child.kill('SIGTERM');
    return this.exitCode;
  }
}
