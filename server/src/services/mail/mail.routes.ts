import type { Feature } from '../../lib/runtime/context';
import { plainMail, sendMail } from './mail.service';

export const mail: Feature = {
  start: (ctx) => ctx.outbox.handle(plainMail, (draft) => sendMail(ctx, draft)),
};
