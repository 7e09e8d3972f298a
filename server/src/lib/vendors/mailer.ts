import { Readable } from 'node:stream';
import type { Transporter } from 'nodemailer';
import { SECOND } from '@core/types/limits/common';
import type { Mail } from '../../types/notices';
import type { Settings } from '../../types/settings';
import { isReviewer } from '../../utils/registration/desk-text';
import { isLoopback } from '../../utils/operations/loopback';
import { refusesRecipient } from '../../utils/mail/smtp-replies';
import { PermanentFailure } from '../outbox/job';

/**
 * Options in SMTP_URL's query override these. TLS is required except on loopback, since mail holds sign-in
 * links.
 */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    maxConnections: 10,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** Keeps out-of-office replies away (RFC 3834). */
const HEADERS = { 'Auto-Submitted': 'auto-generated' };

/** What Nodemailer adds to an error. */
type SmtpError = Error & { command?: string; response?: string };

const isRefusedRecipient = ({ command, response = '' }: SmtpError): boolean =>
  command === 'RCPT TO' && refusesRecipient(response);

/** The mail server is reachable, but refuses the sender or refuses to relay. */
export class RefusedSender extends Error {}

/** Sends over SMTP, or prints where there is no mail server. */
export class Mailer {
  private transport: Promise<Transporter> | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly print: (text: string) => void,
  ) {}

  async send({ to, subject, text, html, language }: Mail): Promise<void> {
    if (isReviewer(to)) return;
    const { smtpUrl, mailFrom } = this.settings;
    if (!smtpUrl) return this.print(`\nMail to ${to}: ${subject}\n\n${text}\n`.replace(/[^\P{Cc}\n]/gu, ' '));
    try {
      const transport = await this.connect(smtpUrl);
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        subject,
        text,
        html,
        headers: language ? { ...HEADERS, 'Content-Language': language } : HEADERS,
      });
    } catch (error) {
      // Only a refused recipient is a permanent failure. The operator can fix a login, a sender or a quota.
      const { response } = error as SmtpError;
      throw isRefusedRecipient(error as SmtpError) ? new PermanentFailure(response) : error;
    }
  }

  /** Logs in and starts a mail to `recipient`, then disconnects before the body, so nothing is delivered. */
  async verify(recipient: string): Promise<void> {
    const { smtpUrl, mailFrom } = this.settings;
    if (!smtpUrl) return;
    const transport = (await import('nodemailer')).createTransport(withDefaults(smtpUrl));
    const accepted = new Error('The envelope was accepted.');
    // Nodemailer reads the message only once the server has accepted its sender and recipient.
    transport.use('stream', (mail, done) => {
      mail.message.processFunc(
        () =>
          new Readable({
            read(): void {
              this.destroy(accepted);
            },
          }),
      );
      done();
    });
    try {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: recipient } });
    } catch (error) {
      const { command, response } = error as SmtpError;
      if (error === accepted || isRefusedRecipient(error as SmtpError)) return;
      throw command === 'MAIL FROM' || command === 'RCPT TO' ? new RefusedSender(response) : error;
    } finally {
      transport.close();
    }
  }

  async close(): Promise<void> {
    (await this.transport)?.close();
  }

  private connect(smtpUrl: string): Promise<Transporter> {
    return (this.transport ??= import('nodemailer').then(({ createTransport }) =>
      createTransport(withDefaults(smtpUrl)),
    ));
  }
}
