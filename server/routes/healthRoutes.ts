import {sql} from 'drizzle-orm';
import type {FastifyPluginAsync} from 'fastify';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {ApiError} from '@/server/errors/ApiError';

export const healthRoutes: FastifyPluginAsync<{database: ServerDatabase}> = async (app, {database}) => {
  app.get('/health', async () => {
    try {
      await database.execute(sql`SELECT 1`);
    } catch (error) {
      throw new ApiError('databaseUnavailable', 'database did not answer the health query', {cause: error});
    }
    return {status: 'ok'};
  });
};
