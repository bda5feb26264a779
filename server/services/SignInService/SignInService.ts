import {createHmac, timingSafeEqual} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {and, eq, gt, sql} from 'drizzle-orm';
import type {EmailLocale} from '@/contract/api';
import {MAX_ATTEMPTS_PER_CODE, SIGN_IN_CODE_TTL_MINUTES} from '@/contract/limits';
import {signInCodes} from '@/server/db/schema/signInCodes';
import type {ServerDatabase} from '@/server/db/ServerDatabase';
import {ApiError} from '@/server/errors/ApiError';
import type {SignInLimiter} from '@/server/services/SignInLimiter/SignInLimiter';
import type {SignInMailer} from '@/server/services/SignInMailer/SignInMailer';
import {generateCode} from './generateCode';

export class SignInService {
  constructor(
    private readonly database: ServerDatabase,
    private readonly limiter: SignInLimiter,
    private readonly mailer: SignInMailer,
    private readonly authSecret: string,
  ) {}

  async issueCode(email: string, locale: EmailLocale, ipAddress: string): Promise<void> {
    const emailHash = this.computeHmac(email);
    await this.limiter.reserveEmail(emailHash, this.computeHmac(ipAddress));
    const code = generateCode();
    try {
      await this.mailer.sendCode(email, code, locale);
    } catch (error) {
      await this.limiter.refundEmail(emailHash);
      throw new ApiError('mailFailed', 'SMTP server did not accept the sign-in email', {cause: error});
    }
    // Stored after the send, so that a failed send leaves the previous code valid.
    const fields = {
      codeHash: this.computeHmac(email, code),
      attemptCount: 0,
      expiresAt: addMinutes(new Date(), SIGN_IN_CODE_TTL_MINUTES),
    };
    await this.database
      .insert(signInCodes)
      .values({emailHash, ...fields})
      .onConflictDoUpdate({target: signInCodes.emailHash, set: fields});
  }

  /** Resolves only for the latest code of `email`, and only once. */
  async consumeCode(email: string, code: string): Promise<void> {
    const emailHash = this.computeHmac(email);
    const {codeHash, attemptCount} = await this.incrementAttemptCount(emailHash);
    if (attemptCount > MAX_ATTEMPTS_PER_CODE) {
      const retryAfterSeconds = await this.limiter.getSecondsUntilNextAttempt(emailHash);
      throw new ApiError('tooManyAttempts', `a code allows ${MAX_ATTEMPTS_PER_CODE} attempts`, {retryAfterSeconds});
    }
    await this.limiter.reserveAttempt(emailHash);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(this.computeHmac(email, code)))) {
      throw new ApiError('wrongCode', 'code does not match the latest code for this email');
    }
    await this.limiter.refundAttempt(emailHash);
    const {rowCount} = await this.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
    if (rowCount === 0) {
      throw new ApiError('expiredCode', 'a concurrent request used or replaced the code');
    }
  }

  private async incrementAttemptCount(emailHash: string): Promise<typeof signInCodes.$inferSelect> {
    const [issuedCode] = await this.database
      .update(signInCodes)
      .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
      .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, new Date())))
      .returning();
    if (!issuedCode) {
      throw new ApiError('expiredCode', 'code for this email is expired, used or was never issued');
    }
    return issuedCode;
  }

  private computeHmac(...values: string[]): string {
    return createHmac('sha256', this.authSecret).update(values.join('\n')).digest('hex');
  }
}
