import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {rateLimits} from '@/server/db/schema/rateLimits';
import type {ServerDatabase} from '@/server/db/ServerDatabase';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** A fixed-window counter for each key, which all server instances share. */
export class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(database: ServerDatabase, {name, maxCount, windowSeconds}: RateLimitOptions) {
    this.limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
  }

  /** Resolves to `false` when `key` has no point left in its window. */
  async consumePoint(key: string): Promise<boolean> {
    try {
      await this.limiter.consume(key);
      return true;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        return false;
      }
      throw rejection;
    }
  }

  async refundPoint(key: string): Promise<void> {
    await this.limiter.reward(key);
  }

  async resetWindow(key: string): Promise<void> {
    await this.limiter.delete(key);
  }

  async getRetryAfterSeconds(key: string): Promise<number> {
    const usage = await this.limiter.get(key);
    return usage?.remainingPoints === 0 ? Math.ceil(usage.msBeforeNext / 1000) : 0;
  }
}
