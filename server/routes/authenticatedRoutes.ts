import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {uploadRequestSchema} from '@/contract/api';
import {MAX_BACKUP_BODY_BYTES} from '@/contract/limits';
import {ApiError} from '@/server/errors/ApiError';
import type {AuthenticatedSession} from '@/server/services/AccountService/AccountService';
import type {ServerServices} from '@/server/services/createServerServices';

// The compress plugin sends gzip unchanged, or decompresses it for a client that does not accept gzip.
// Below its threshold it would omit the Content-Encoding header.
const PRECOMPRESSED_RESPONSE = {inflateIfDeflated: true, threshold: 0};

function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Authorization header must hold a bearer token');
  }
  return token;
}

function getSession(request: FastifyRequest): AuthenticatedSession {
  return request.getDecorator<AuthenticatedSession>('session');
}

export const authenticatedRoutes: FastifyPluginAsyncZod<ServerServices> = async (app, services) => {
  const {accountService, backupStore} = services;

  app.decorateRequest('session', null);
  // onRequest runs before Fastify reads the body, so the server buffers no unauthenticated upload.
  app.addHook('onRequest', async (request) => {
    request.setDecorator('session', await accountService.authenticateToken(getBearerToken(request)));
  });

  app.get('/backup', {compress: PRECOMPRESSED_RESPONSE}, async (request, reply) => {
    const gzippedJson = await backupStore.getGzippedBackup(getSession(request).userId);
    return reply.type('application/json').send(gzippedJson);
  });

  app.put('/backup', {bodyLimit: MAX_BACKUP_BODY_BYTES, schema: {body: uploadRequestSchema}}, (request) =>
    backupStore.saveBackup(getSession(request).userId, request.body),
  );

  app.delete('/auth/session', async (request, reply) => {
    await accountService.revokeSession(getSession(request).tokenHash);
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await accountService.deleteAccount(getSession(request).userId);
    return reply.code(204).send();
  });
};
