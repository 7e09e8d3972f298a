import { addPartner, scanBadge } from '../../support/partners';
import type { Scene } from '../../support/scene';
import type { RowCase } from './row-table';

/** The scene's one partner, with the host on its staff. */
const partnerOf = async ({ host }: Scene) => (await host.call('GET /partners'))[0] ?? addPartner(host, host);

async function staff(scene: Scene, displayName: string) {
  const [partner, { email }] = [await partnerOf(scene), await scene.person({ displayName })];
  await scene.host.call('PUT /partners/:id/staff/:email', { params: { id: partner.id, email } });
  return partner;
}

async function presented(scene: Scene, title: string) {
  const [partner, session] = [await partnerOf(scene), await scene.session({ title })];
  await scene.host.call('PUT /partners/:id/sessions/:sessionId', {
    params: { id: partner.id, sessionId: session.id },
  });
  return partner;
}

const page =
  (path: string): RowCase['screen'] =>
  (_scene, rows) => [`${path}/${rows[0].id}`];

export const PARTNER_ROWS: Record<string, RowCase> = {
  "Remove a partner's staff": {
    lists: ['staff-list.component member'],
    ...{ add: staff, screen: page('/manage/partners'), control: /^Remove Row/, does: 'opens' },
  },
  "Remove a partner's session": {
    lists: ['presented-sessions.component session'],
    ...{
      add: presented,
      screen: page('/manage/partners'),
      control: /^Remove Row/,
      does: /DELETE .*sessions/,
    },
  },
  "Meet a partner's staff": {
    lists: ['partner.page person'],
    ...{
      add: staff,
      screen: page('/more/partner'),
      byOwner: true,
      control: /^Request meeting$/,
      does: 'opens',
    },
  },
  'Withdraw from a partner': {
    lists: ['shared-details.page partner'],
    async add(scene, name) {
      const { id } = await scene.add('POST /partners', { name });
      return scene.owner.call('PUT /partners/:id/consent', { params: { id } });
    },
    ...{
      screen: () => ['/more/shared-details'],
      byOwner: true,
      control: /^Withdraw my details$/,
      does: 'opens',
    },
  },
  "Delete a partner's note": {
    lists: ['lead.page note'],
    add: async (scene, text) => scanBadge(scene.host, await partnerOf(scene), scene.owner, text),
    ...{ screen: page('/more/lead'), control: /^Delete note$/, does: 'opens' },
  },
};
