import type { Page } from '@playwright/test';
import { HOUR } from '@core/types/limits/common';
import { codeIn } from '../support/door';
import { PICTURE } from '../support/scene';
import { setChecked } from './support/controls';
import { fakeCamera, holdUp } from './support/fake-camera';
import { expect, expectAccessible, LAPTOP, test, waitUntilSavedForOffline } from './support/fixtures';
import { readCodes } from './support/read-codes';

const LONG_NAME =
  'Maria-Theresia Walburga Amalia Christina von Hohenzollern-Sigmaringen-Wolfeschlegelsteinhausen';
const LIST = `email,name,organisation,groups,ticket code
amal@example.org,عبد الرحمن بن محمد الهاشمي,وزارة النقل والخدمات اللوجستية,Delegation,
long@example.org,${LONG_NAME},Federal Ministry for Economic Cooperation and Development of Inland Waterways,Delegation;Press,
pia@example.org,Pia Press,Harbour Gazette,Press,SHOP-4711
wang@example.org,王小明,上海国际港务集团,Delegation,
`;

const verdict = (page: Page) => page.locator('app-verdict').getByRole('status');
const search = (page: Page) => page.getByRole('searchbox', { name: 'Name or ticket code' });

test('from a list with groups to printed badges, a refused and an admitted scan, and on offline', async ({
  forum,
  open,
}, testInfo) => {
  test.slow();
  const { organiser } = forum;
  await organiser.call('PUT /forum/logo', { file: PICTURE });
  await organiser.call('POST /import/participants', { file: { name: 'list.csv', content: LIST } });
  const groups = await organiser.call('GET /groups');
  for (const { id } of groups)
    await organiser.call('PATCH /groups/:id', { params: { id }, body: { badge: true } });
  const [start, end] = [0, HOUR].map((later) => new Date(forum.clock.now() + later).toISOString());
  const room = await organiser.call('POST /rooms', { body: { name: 'Cabinet' } });
  const session = await organiser.call('POST /sessions', {
    body: {
      title: 'Secret talks',
      type: 'talk',
      start: start!,
      end: end!,
      roomId: room.id,
      groupIds: [groups[0]!.id],
    },
  });
  const links = new Map<string | null | undefined, string>();

  await test.step('every kind of sheet has its pages, whole names and codes that can be read', async () => {
    const laptop = await open(organiser, '/manage/badges', {
      viewport: LAPTOP,
      deviceScaleFactor: 2,
      prepare: (page) => page.addInitScript('window.prints = 0; window.print = () => prints++'),
    });
    const papers = { 'a6-on-a4': 2, a6: 5, 'inserts-on-letter': 1, 'cards-on-a4': 1 };
    for (const [index, [paper, pages]] of Object.entries(papers).entries()) {
      await laptop.getByLabel('Paper').selectOption(paper);
      await laptop.getByRole('button', { name: 'Print 5 badges' }).click();
      await expect.poll(() => laptop.evaluate('prints')).toBe(index + 1);
      await laptop.emulateMedia({ media: 'print' });
      const pdf = await laptop.pdf({ preferCSSPageSize: true, path: testInfo.outputPath(`${paper}.pdf`) });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), paper).toHaveLength(pages);
      const copy = laptop.locator('#print-copy');
      const cut = await copy
        .locator('.fits')
        .evaluateAll((boxes) =>
          boxes
            .filter((box) => box.scrollHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth)
            .map((box) => box.textContent),
        );
      expect(cut, paper).toEqual([]);
      if (paper === 'cards-on-a4') {
        for (const link of await readCodes(await copy.locator('.sheet').screenshot())) {
          const { person } = await organiser.call('POST /door/check', { body: { code: codeIn(link) } });
          links.set(person?.name, link);
        }
      }
      await laptop.emulateMedia({ media: 'screen' });
    }
    expect(new Set(links.keys())).toEqual(
      new Set(['Olive Organiser', 'Pia Press', LONG_NAME, '王小明', 'عبد الرحمن بن محمد الهاشمي']),
    );

    const { items } = await organiser.call('GET /desk/people', { query: { q: 'Theresia' } });
    await laptop.goto(`/manage/desk?person=${items[0]!.id}`);
    await laptop.getByRole('button', { name: 'Print badge' }).click();
    await setChecked(laptop.getByRole('checkbox', { name: 'End the earlier printed badge' }), true);
    await laptop.getByRole('button', { name: 'Print 1 badge' }).click();
    await laptop.getByRole('button', { name: 'End and print' }).click();
    await expect.poll(() => laptop.evaluate('prints')).toBe(1);
    await laptop.close();
  });

  const volunteer = await forum.addPerson({ doorVolunteer: true });
  const phone = await open(volunteer, '/manage/door', { serviceWorkers: 'allow', prepare: fakeCamera });
  const admitted = async () => (await organiser.call('GET /overview')).attendance?.rooms[0]?.admitted ?? 0;

  await test.step('a volunteer keeps the door of a session that they may not see', async () => {
    await expect(phone.getByText(/^List of/)).toBeVisible();
    await expect(phone.getByRole('option').last()).toHaveText(/^Closed session · Cabinet/);
    await phone.getByRole('combobox', { name: 'Which door' }).selectOption(session.id);
    await holdUp(phone, links.get('Pia Press')!);
    await expect(verdict(phone)).toHaveText(/No\s*Not on the list for this session.\s*Pia Press/);
    await holdUp(phone, links.get(LONG_NAME)!);
    await expect(verdict(phone)).toContainText('This badge was replaced');
    await holdUp(phone, links.get('王小明')!);
    await expect(verdict(phone)).toHaveText(/Yes\s*Admitted to this session.\s*王小明/);
    await expectAccessible(phone);
    await expect.poll(admitted).toBe(1);
    await phone.getByRole('button', { name: 'Undo', exact: true }).click();
    await expect.poll(admitted).toBe(0);
    await phone.getByRole('button', { name: 'Camera' }).click();
  });

  await test.step('it works offline and through a restart, and merges with another phone', async () => {
    await waitUntilSavedForOffline(phone);
    await phone.context().setOffline(true);
    await phone.reload();
    await search(phone).fill('SHOP-4711');
    await search(phone).press('Enter');
    await expect(verdict(phone)).toHaveText(/Not on the list for this session.\s*Pia Press/);
    for (const name of ['الهاشمي', 'theresia']) {
      await search(phone).fill(name);
      await phone.getByRole('button', { name: /^Check in/ }).click();
      await expect(verdict(phone)).toContainText('Admitted');
    }
    await phone.reload();
    await expect(phone.getByText('2 to send')).toBeVisible();
    const saved = await phone.context().storageState({ indexedDB: true });
    expect(JSON.stringify(saved)).toContain('Pia Press');
    expect(JSON.stringify(saved)).not.toMatch(/(amal|long|pia|wang)@|SHOP-4711|Secret talks/);

    const other = await open(organiser, '/manage/door');
    await other.getByRole('combobox', { name: 'Which door' }).selectOption(session.id);
    await search(other).fill('theresia');
    await other.getByRole('button', { name: /^Check in/ }).click();
    await expect.poll(admitted).toBe(1);
    await phone.context().setOffline(false);
    await expect(phone.getByText('to send')).toBeHidden({ timeout: 20_000 });
    expect(await admitted()).toBe(2);
  });

  await test.step("the server corrects a phone's old list", async () => {
    const { items } = await organiser.call('GET /desk/people', { query: { q: '王小明' } });
    await search(phone).fill('王');
    await expect(phone.getByRole('button', { name: 'Check in 王小明' })).toBeVisible();
    await organiser.call('DELETE /groups/:id/members/:email', {
      params: { id: groups[0]!.id, email: items[0]!.email },
    });
    await organiser.call('PUT /groups/:id/members/:email', {
      params: { id: groups[0]!.id, email: 'pia@example.org' },
    });
    await phone.getByRole('button', { name: 'Check in 王小明' }).click();
    await expect(verdict(phone)).toContainText('Not on the list for this session');
    await expect.poll(admitted).toBe(2);
    await search(phone).fill('SHOP-4711');
    await search(phone).press('Enter');
    await expect(verdict(phone)).toHaveText(/Admitted to this session.\s*Pia Press/);
    await expect.poll(admitted).toBe(3);
  });
});
