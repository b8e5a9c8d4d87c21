import { MINUTE, SECOND } from '@dispatch/domain';
import type { Logger } from 'pino';
import type { Settings } from './settings';

/** Mail servers pause on purpose before they greet, and scan a message before they accept it. */
const TIMEOUTS = {
  connectionTimeout: 30 * SECOND,
  greetingTimeout: 30 * SECOND,
  socketTimeout: 2 * MINUTE,
};

export interface Email {
  to: { name: string; address: string };
  subject: string;
  /** E-mails are plain text, so nothing that a user typed can become markup. */
  text: string;
}

/**
 * Only `failed` is worth another try. `refused` is final, and `unconfirmed` was handed over in full
 * with no answer, so a second try may deliver it twice.
 */
export type Delivery = 'sent' | 'refused' | 'unconfirmed' | 'failed';

export interface Mailer {
  /** Waits for the mail server's answer, however slow. Never rejects. */
  send(email: Email): Promise<Delivery>;
}

export async function createMailer(
  { url, from }: NonNullable<Settings['mail']>,
  log: Logger,
): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');

  async function send(email: Email): Promise<Delivery> {
    let isHandedOver = false;
    // A lost connection gives the same error at every stage, so watch the message being read.
    const transport = createTransport({ url, ...TIMEOUTS }, { from });
    transport.use('stream', ({ message }, done) => {
      message.processFunc((text) => text.once('end', () => (isHandedOver = true)));
      done();
    });
    try {
      await transport.sendMail(email);
      return 'sent';
    } catch (error) {
      // The error's message would quote the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      log.warn({ code, responseCode, isHandedOver }, 'An e-mail could not be sent');
      if (!responseCode) return isHandedOver ? 'unconfirmed' : 'failed';
      return responseCode >= 500 && code !== 'EAUTH' ? 'refused' : 'failed';
    }
  }

  return { send };
}
