import {configSchema, type Config} from './configSchema';
import {createServer} from './createServer';

function readConfigOrExit(): Config {
  const result = configSchema.safeParse(process.env);
  if (!result.success) {
    for (const {path, message} of result.error.issues) {
      console.error(`Invalid configuration: ${String(path[0])} ${message}`);
    }
    process.exit(1);
  }
  return result.data;
}

function exitWithError(error: unknown): void {
  console.error(error);
  process.exit(1);
}

async function startServer(config: Config): Promise<void> {
  const app = await createServer(config);
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      app.log.info(`received ${signal}, draining requests`);
      app.close().catch(exitWithError);
    });
  }
  await app.listen({host: config.HOST, port: config.PORT});
}

startServer(readConfigOrExit()).catch(exitWithError);
