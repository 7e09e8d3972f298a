import { DAY, MINUTE } from '@core/types/limits/common';
import { repeat, type Feature } from '../../lib/runtime/context';
import { onClockSetBack } from '../../lib/runtime/clock-set-back';
import { latestEnd } from '../../utils/db/clock-slack';
import { dropSpentCounters } from '../../lib/db/rate-counters';
import { exportSections } from './personal-data.extension-points';
import { deleteLinksExpiredBy, deleteLinksIssuedAfter } from './links.queries';
import { changeProfile, exportProfile, getMe, replacePhoto } from './profile.service';
import { signOut } from './tokens.service';
import { getShownSignInState, issueDeviceCode } from './sign-in-links.service';
import { getSignInMailState, requestSignInMail, sendSignInMail, signInMailJob } from './sign-in-mail.service';
import { verifySignIn } from './sign-in.service';
import { dropCookiesOf, keepSignIn, restoreSignIn } from './sign-in-cookies.service';

export const account: Feature = {
  routes: {
    async 'POST /auth/link'(ctx, { body, ip, askedLocale }) {
      await requestSignInMail(ctx, body.email, ip, askedLocale);
      return { mailGoesToTerminal: !ctx.settings.smtpUrl };
    },
    'POST /auth/link/status': async (ctx, { body }) => ({ state: await getSignInMailState(ctx, body.email) }),
    'POST /auth/codes': (ctx, { actor }) => issueDeviceCode(ctx, actor),
    'GET /auth/codes/:id': async (ctx, { params }) => ({ state: await getShownSignInState(ctx, params.id) }),
    'POST /auth/verify': (ctx, { body }) => verifySignIn(ctx, body),
    'PUT /auth/cookie': (ctx, { cookies, token }) => keepSignIn(ctx, cookies, token),
    'POST /auth/restore': (ctx, { cookies }) => restoreSignIn(ctx, cookies),
    async 'POST /auth/sign-out'(ctx, { actor, body, cookies, token }) {
      await signOut(ctx, actor, body.everywhere ?? false);
      dropCookiesOf(ctx, cookies, token);
    },
    'GET /me': (ctx, { actor }) => getMe(ctx.db, actor.id),
    'PATCH /me': (ctx, { actor, body }) => changeProfile(ctx, actor, body),
    'PUT /me/photo': (ctx, { actor, file }) => replacePhoto(ctx, actor, file.bytes),
    'DELETE /me/photo': (ctx, { actor }) => replacePhoto(ctx, actor, null),
  },
  start(ctx) {
    ctx.outbox.handle(signInMailJob, (request) => sendSignInMail(ctx, request));
    // Links issued while the clock ran fast would stay valid too long, and their real age is unknown.
    onClockSetBack(ctx, (now) => ctx.write((tx) => deleteLinksIssuedAfter(tx, latestEnd(0, now))));
    repeat(ctx, 10 * MINUTE, () =>
      ctx.write(async (tx) => {
        // The newest mailed link may stay good for as long as the daily limit lasts.
        await deleteLinksExpiredBy(tx, ctx.clock.now() - DAY);
        await dropSpentCounters(tx, ctx.clock.now());
      }),
    );
  },
  extensions: [exportSections.extend(exportProfile)],
};
