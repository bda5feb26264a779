import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

interface ReceivedEmail extends ParsedMail {
  envelopeRecipients: string[];
}

/** An SMTP server on loopback that keeps the emails that it receives. */
export class SmtpInbox {
  emails: ReceivedEmail[] = [];
  isRejecting = false;

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The strict parser refuses consecutive dots even in a quoted local part, where RFC 5321 allows them.
    lenientAddressParsing: true,
    onRcptTo: ({address}, _session, callback) => {
      callback(this.isRejecting ? new Error(`mailbox ${address} is unavailable`) : null);
    },
    onData: (stream, session, callback) => {
      simpleParser(stream).then((email) => {
        this.emails.push({...email, envelopeRecipients: session.envelope.rcptTo.map(({address}) => address)});
        callback();
      }, callback);
    },
  });

  static async create() {
    const inbox = new SmtpInbox();
    await once(inbox.smtpServer.listen(0, '127.0.0.1'), 'listening');
    return inbox;
  }

  get url() {
    return `smtp://127.0.0.1:${(this.smtpServer.server.address() as AddressInfo).port}`;
  }

  /** The email is here as soon as POST /auth/request has responded. */
  getLatestCode(recipient: string) {
    const email = this.emails.findLast(({envelopeRecipients}) => envelopeRecipients.includes(recipient));
    const code = email?.text?.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`inbox has no sign-in code for ${recipient}`);
    }
    return code;
  }

  stopServer() {
    return new Promise<void>((resolve) => this.smtpServer.close(resolve));
  }
}
