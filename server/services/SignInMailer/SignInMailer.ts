import {createTransport, type Transporter} from 'nodemailer';
import type {EmailLocale} from '@/contract/api';
import {renderSignInEmail} from './renderSignInEmail';

// Nodemailer's defaults are up to 10 minutes, far longer than the app's request timeout.
const SMTP_TIMEOUTS_MS = {dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000};

export class SignInMailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, senderAddress: string) {
    this.transporter = createTransport({url: smtpUrl, ...SMTP_TIMEOUTS_MS}, {from: senderAddress});
  }

  async sendCode(email: string, code: string, locale: EmailLocale): Promise<void> {
    await this.transporter.sendMail({
      // Nodemailer parses a string as an address list, and takes an object as one address.
      to: {name: '', address: email},
      headers: {'Auto-Submitted': 'auto-generated', 'Content-Language': locale},
      ...renderSignInEmail(code, locale),
    });
  }

  closeConnections(): void {
    this.transporter.close();
  }
}
