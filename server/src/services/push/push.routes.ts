import type { Feature } from '../../lib/runtime/context';
import { onAccessRevoked } from '../account/account.extension-points';
import { beforeAccountDeleted, beforeErasure } from '../account/personal-data.extension-points';
import { serveAppFiles } from './app-files.service';
import { followClockCorrections } from './clock-correction.service';
import { eraseAliases, startDeliveries, webPushKeys } from './delivery.service';
import { forgetDevice, registerDevice } from './devices.service';
import { dispatch, dispatchJob } from './dispatch.service';
import { startReminders } from './reminders.service';

export const push: Feature = {
  routes: {
    'GET /push/key': async (ctx) => ({ publicKey: (await webPushKeys(ctx)).publicKey }),
    'PUT /push/device': (ctx, { actor, body }) => registerDevice(ctx, actor, body),
    'DELETE /push/device': (ctx, { actor }) => forgetDevice(ctx, actor),
  },
  async start(ctx, http) {
    ctx.outbox.handle(dispatchJob, () => dispatch(ctx));
    await startDeliveries(ctx);
    startReminders(ctx);
    followClockCorrections(ctx);
    serveAppFiles(ctx, http);
  },
  extensions: [
    onAccessRevoked.extend(eraseAliases),
    beforeAccountDeleted.extend(eraseAliases),
    beforeErasure.extend((ctx, tx) => eraseAliases(ctx, tx)),
  ],
};
