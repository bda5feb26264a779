import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {codeRequestSchema, verificationRequestSchema} from '@/contract/api';
import type {ServerServices} from '@/server/services/createServerServices';

export const signInRoutes: FastifyPluginAsyncZod<ServerServices> = async (app, {signInService, accountService}) => {
  app.post('/auth/request', {schema: {body: codeRequestSchema}}, async (request, reply) => {
    await signInService.issueCode(request.body.email, request.body.locale, request.ip);
    return reply.code(204).send();
  });

  app.post('/auth/verify', {schema: {body: verificationRequestSchema}}, async (request) => {
    await signInService.consumeCode(request.body.email, request.body.code);
    return accountService.createSession(request.body.email);
  });
};
