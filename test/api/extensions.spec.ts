import { expect, test } from 'vitest';
import { ExtensionPoint } from '../../server/src/lib/runtime/extension-point';
import { peopleChanged } from '../../server/src/services/account/people-changes.service';
import { useForum } from '../support/use-forum';

const forum = useForum({ serve: false, sample: true });

test('a point gives its own handlers only, in the order of the features', () => {
  const [point, other] = [new ExtensionPoint<() => string>(), new ExtensionPoint<() => string>()];
  const features = [
    { extensions: [point.extend(() => 'first'), other.extend(() => 'other')] },
    {},
    { extensions: [point.extend(() => 'last')] },
  ];
  expect(point.handlers({ features }).map((handle) => handle())).toEqual(['first', 'last']);
});

test('extensions run where no server was started, as in a command', async () => {
  const { ctx } = forum;
  const { id, email } = await ctx.db.selectFrom('users').select(['id', 'email']).executeTakeFirstOrThrow();
  const indexed = async () => JSON.stringify(await ctx.db.selectFrom('directory').selectAll().execute());
  expect(await indexed()).not.toContain('quillon');
  await ctx.write(async (tx) => {
    await tx.updateTable('users').set({ displayName: 'Quillon' }).where('id', '=', id).execute();
    await peopleChanged(ctx, tx, [email]);
  });
  expect(await indexed()).toContain('quillon');
});
