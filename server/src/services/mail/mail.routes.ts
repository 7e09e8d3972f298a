import type { Feature } from '../../lib/runtime/context';
import { plainMail } from './mail.service';

export const mail: Feature = {
  start: (ctx) => ctx.outbox.handle(plainMail, (message) => ctx.mailer.send(message)),
};
