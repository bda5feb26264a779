import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastify, {type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {MAX_AUTH_BODY_BYTES} from '@/contract/limits';
import {addJsonParser} from './addJsonParser';
import type {Config} from './configSchema';
import {applyMigrations} from './db/applyMigrations';
import {deleteExpiredRows} from './db/deleteExpiredRows';
import {createServerDatabase, type ServerDatabase} from './db/ServerDatabase';
import {ApiError} from './errors/ApiError';
import {sendErrorResponse} from './errors/sendErrorResponse';
import {serializeError} from './errors/serializeError';
import {authenticatedRoutes} from './routes/authenticatedRoutes';
import {healthRoutes} from './routes/healthRoutes';
import {signInRoutes} from './routes/signInRoutes';
import {createServerServices} from './services/createServerServices';

const RECEIVE_TIMEOUT_MS = 60_000;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

async function openDatabase(app: FastifyInstance, databaseUrl: string): Promise<ServerDatabase> {
  await applyMigrations(databaseUrl);
  const database = createServerDatabase(databaseUrl);
  // Without a listener, this event ends the process. The pool opens a new connection for the next query.
  database.$client.on('error', (error) => app.log.warn({err: error}, 'idle database connection failed'));

  await deleteExpiredRows(database);
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error) => app.log.error({err: error}, 'cannot delete expired rows'));
  }, CLEANUP_INTERVAL_MS);

  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.$client.end();
  });
  return database;
}

async function configureHttp(app: FastifyInstance, corsOrigin: string | undefined): Promise<void> {
  addJsonParser(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new ApiError('routeNotFound', `no route matches ${request.method} ${request.url}`);
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
    if (!app.server.listening) {
      // A keep-alive connection that becomes idle during shutdown would delay the exit until it times out.
      reply.header('Connection', 'close');
    }
  });
  await app.register(fastifyCompress, {encodings: ['gzip'], requestEncodings: ['gzip', 'identity']});
  if (corsOrigin) {
    await app.register(fastifyCors, {
      origin: [corsOrigin],
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After'],
    });
  }
}

export async function createServer(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    logger: {serializers: {err: serializeError}},
    bodyLimit: MAX_AUTH_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
  });
  const database = await openDatabase(app, config.DATABASE_URL);
  const services = createServerServices(database, config);
  app.addHook('onClose', async () => services.signInMailer.closeConnections());

  await configureHttp(app, config.CORS_ORIGIN);
  await app.register(healthRoutes, {database});
  await app.register(signInRoutes, services);
  await app.register(authenticatedRoutes, services);
  return app;
}
