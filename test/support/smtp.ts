import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  autoSubmitted?: string;
}

/** The link, its token and the code in a sign-in mail, or in what `conference sign-in` prints. */
export function signInParts(text: string) {
  const [link, token] = /http\S+#token=([\w-]+)/.exec(text)!;
  return { link, token: token!, code: /(?:^|\s)(\d{8})(?:\s|$)/.exec(text)![1]! };
}

const reply = (responseCode: number, text: string) => Object.assign(new Error(text), { responseCode });

/** A real SMTP server on loopback. Like Postfix, it takes any `MAIL FROM` and gives every refusal at `RCPT TO`. */
export async function startSmtp() {
  const received: ReceivedMail[] = [];
  const unread = new Map<string, ReceivedMail[]>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let server: SMTPServer;
  let port = 0;

  const inbox = {
    received,
    url: '',
    /** Set it to answer a recipient with an SMTP code, such as 451 or 550. */
    refuse: (_to: string): number | undefined => undefined,
    /** Set it to refuse every mail: for its sender, or for going to another domain than the sender's. */
    policy: undefined as 'sender' | 'relay' | undefined,
    /** The next unread mail to an address, once it arrives. */
    async next(to: string, timeout = 30_000): Promise<ReceivedMail> {
      const signal = AbortSignal.timeout(timeout);
      for (;;) {
        const mail = unread.get(to)?.shift();
        if (mail) return mail;
        await once(arrivals, to, { signal }).catch(() => {
          throw new Error(`No mail came for ${to}.`);
        });
      }
    },
    /** Listens; after `stop`, on the same port again. */
    async start() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo({ address }, { envelope }, done) {
          const sender = envelope.mailFrom ? envelope.mailFrom.address : '';
          if (inbox.policy === 'sender')
            return done(reply(553, `5.7.1 <${sender}>: Sender address rejected: not owned by user forum`));
          if (inbox.policy === 'relay' && address.split('@')[1] !== sender.split('@')[1])
            return done(reply(554, `5.7.1 <${address}>: Relay access denied`));
          const code = inbox.refuse(address);
          if (!code) return done();
          const unknown = `5.1.1 <${address}>: Recipient address rejected: User unknown in virtual mailbox table`;
          done(reply(code, code >= 500 ? unknown : `4.3.0 <${address}>: Temporary lookup failure`));
        },
        onData(stream, { envelope }, done) {
          simpleParser(stream, { skipTextToHtml: true }).then(
            ({ subject = '', text = '', html, headers }) => {
              for (const { address: to } of envelope.rcptTo) {
                const mail = {
                  to,
                  subject,
                  text,
                  html: html || '',
                  autoSubmitted: headers.get('auto-submitted') as string,
                };
                received.push(mail);
                unread.set(to, [...(unread.get(to) ?? []), mail]);
                arrivals.emit(to);
              }
              done();
            },
            done,
          );
        },
      }).on('error', () => undefined);
      await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
      port = (server.server.address() as AddressInfo).port;
      inbox.url = `smtp://127.0.0.1:${port}`;
    },
    stop: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
  await inbox.start();
  return inbox;
}
