import type {Environment} from './ServerProcess';
import {TestServer} from './TestServer';

/** Registers Jest hooks that run one server for the enclosing scope, and reset its state before each test. */
export function setUpTestServer(environment: Environment = {}) {
  const server = new TestServer();
  let startup: Promise<void>;
  beforeEach(async () => {
    // After a failed beforeAll, Jest would still run this hook and add a second, misleading error.
    startup ??= server.startServer(environment);
    await startup;
    await server.resetState();
  });
  afterAll(() => server.stopServer());
  return server;
}
