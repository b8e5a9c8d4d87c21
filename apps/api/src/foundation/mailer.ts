import { setTimeout as delay } from 'node:timers/promises';
import { SECOND } from '@dispatch/domain';
import type { Logger } from 'pino';
import type { Settings } from './settings';

/** Under the app's own 10 s, so an admin gets the link even when the mail server hangs. */
const PATIENCE_MS = 6 * SECOND;

export interface Email {
  to: { name: string; address: string };
  subject: string;
  /** E-mails are plain text, so nothing that a user typed can become markup. */
  text: string;
}

/** `refused` is final, `slow` may still arrive, and `failed` is worth another try. */
type Delivery = 'sent' | 'refused' | 'slow' | 'failed';

export interface Mailer {
  send(email: Email): Promise<Delivery>;
}

export async function createMailer(
  { url, from }: NonNullable<Settings['mail']>,
  log: Logger,
): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const reachMs = PATIENCE_MS / 2 - 250;
  const transport = createTransport(
    { url, connectionTimeout: reachMs, greetingTimeout: reachMs, socketTimeout: 30 * SECOND },
    { from },
  );

  async function deliver(email: Email): Promise<Delivery> {
    try {
      await transport.sendMail(email);
      return 'sent';
    } catch (error) {
      // The message would quote the recipient.
      const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
      log.warn({ code, responseCode }, 'An e-mail could not be sent');
      return responseCode >= 500 && code !== 'EAUTH' ? 'refused' : 'failed';
    }
  }

  return {
    send: (email) =>
      Promise.race([deliver(email), delay<Delivery>(PATIENCE_MS, 'slow', { ref: false })]),
  };
}
