import type { Transporter } from 'nodemailer';
import { SECOND } from '@core/types/limits';
import type { Mail } from '../types/notices';
import type { Settings } from '../types/settings';
import { isReviewer } from '../utils/desk-text';
import { isLoopback } from '../utils/loopback';
import { PermanentFailure } from './outbox/job';

/** Options in SMTP_URL's query win over these. Past loopback, mail with sign-in links travels only by TLS. */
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

/** Sends over SMTP, or prints where there is no mail server. */
export class Mailer {
  private transport: Promise<Transporter> | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly print: (text: string) => void,
  ) {}

  async send({ to, subject, text, html }: Mail): Promise<void> {
    if (isReviewer(to)) return;
    const { smtpUrl, mailFrom } = this.settings;
    if (!smtpUrl) return this.print(`\nMail to ${to}: ${subject}\n\n${text}\n`.replace(/[^\P{Cc}\n]/gu, ' '));
    try {
      const transport = await this.connect(smtpUrl);
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text, html });
    } catch (error) {
      // Only a refused recipient is final: a refused login or a spent quota can be mended.
      const {
        command,
        responseCode = 0,
        message,
      } = error as Error & { command?: string; responseCode?: number };
      throw command === 'RCPT TO' && responseCode >= 500 ? new PermanentFailure(message) : error;
    }
  }

  /** Connects and logs in, and sends nothing. */
  async verify(): Promise<void> {
    if (this.settings.smtpUrl) await (await this.connect(this.settings.smtpUrl)).verify();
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
