import {secondsInDay, secondsInHour} from 'date-fns/constants';
import {RESEND_COOLDOWN_SECONDS} from '@/contract/limits';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {ApiError} from '@/server/errors/ApiError';
import {RateLimit} from './RateLimit';

const REQUESTS_PER_IP = {name: 'requests-per-ip', maxCount: 60, windowSeconds: secondsInHour};
const RESEND_COOLDOWN = {name: 'resend-cooldown', maxCount: 1, windowSeconds: RESEND_COOLDOWN_SECONDS};
const EMAILS_PER_ADDRESS = {name: 'emails-per-address', maxCount: 10, windowSeconds: secondsInDay};
const FAILURES_PER_ADDRESS = {name: 'failures-per-address', maxCount: 10, windowSeconds: secondsInDay};

/**
 * Counts each action before it runs, so that the limits hold under concurrent requests. The caller refunds an action
 * that must not count: a failed send or a successful verification.
 */
export class SignInLimiter {
  private readonly requestsPerIp: RateLimit;
  private readonly resendCooldown: RateLimit;
  private readonly emailsPerAddress: RateLimit;
  private readonly failuresPerAddress: RateLimit;

  constructor(database: ServerDatabase) {
    this.requestsPerIp = new RateLimit(database, REQUESTS_PER_IP);
    this.resendCooldown = new RateLimit(database, RESEND_COOLDOWN);
    this.emailsPerAddress = new RateLimit(database, EMAILS_PER_ADDRESS);
    this.failuresPerAddress = new RateLimit(database, FAILURES_PER_ADDRESS);
  }

  async reserveEmail(emailHash: string, ipHash: string): Promise<void> {
    const isAllowed =
      (await this.requestsPerIp.consumePoint(ipHash)) &&
      (await this.resendCooldown.consumePoint(emailHash)) &&
      (await this.emailsPerAddress.consumePoint(emailHash));
    if (!isAllowed) {
      const retryAfterSeconds = Math.max(
        await this.requestsPerIp.getRetryAfterSeconds(ipHash),
        await this.getSecondsUntilNextEmail(emailHash),
      );
      throw new ApiError('rateLimited', 'too many codes requested for this email or IP address', {retryAfterSeconds});
    }
  }

  async refundEmail(emailHash: string): Promise<void> {
    await this.emailsPerAddress.refundPoint(emailHash);
    await this.resendCooldown.resetWindow(emailHash);
  }

  async reserveAttempt(emailHash: string): Promise<void> {
    if (!(await this.failuresPerAddress.consumePoint(emailHash))) {
      const retryAfterSeconds = await this.getSecondsUntilNextAttempt(emailHash);
      throw new ApiError('tooManyAttempts', 'too many failed verifications for this email', {retryAfterSeconds});
    }
  }

  async refundAttempt(emailHash: string): Promise<void> {
    await this.failuresPerAddress.refundPoint(emailHash);
  }

  /** The time until a new code can be both requested and verified. */
  async getSecondsUntilNextAttempt(emailHash: string): Promise<number> {
    return Math.max(
      await this.failuresPerAddress.getRetryAfterSeconds(emailHash),
      await this.getSecondsUntilNextEmail(emailHash),
    );
  }

  private async getSecondsUntilNextEmail(emailHash: string): Promise<number> {
    return Math.max(
      await this.resendCooldown.getRetryAfterSeconds(emailHash),
      await this.emailsPerAddress.getRetryAfterSeconds(emailHash),
    );
  }
}
