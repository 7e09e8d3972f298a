import { expect, test } from 'vitest';
import { readText, span } from '../../../../../test/support/programmes';

const times = { startsAt: '2027-05-04T09:00:00', endsAt: '2027-05-04T10:00:00' };

test('the All view', async () => {
  const programme = await readText({
    sessions: [
      {
        id: '11',
        title: ' Dikes',
        description: 'One.\r\n\r\nTwo.',
        ...times,
        speakers: ['s1'],
        categoryItems: [1, 2, 3],
        roomId: 5,
      },
      { id: 'f3', title: 'Doors open', ...times, isServiceSession: true, speakers: [], roomId: null },
      { id: '12', title: 'Not planned yet', startsAt: null, endsAt: null },
      { id: '13', title: 'Maybe', ...times, status: 'Nominated' },
    ],
    speakers: [{ id: 's1', firstName: 'Li', lastName: 'Wei', tagLine: 'Engineer', bio: 'Builds.' }],
    categories: [
      { title: 'Level', items: [{ id: 1, name: 'Expert' }] },
      { title: 'Which track fits best?', items: [{ id: 2, name: 'Water' }] },
      { title: 'Session format', items: [{ id: 3, name: 'Hands-on lab' }] },
    ],
    rooms: [{ id: 5, name: 'Aula' }],
  });

  expect(programme).toMatchObject({ format: 'sessionize', assumedTimezone: 'Europe/Brussels' });
  expect(programme.entries).toMatchObject([
    {
      key: '11',
      title: 'Dikes',
      description: 'One.\n\nTwo.',
      track: 'Water',
      type: 'workshop',
      room: 'Aula',
      speakers: [{ name: 'Li Wei', title: 'Engineer', bio: 'Builds.' }],
    },
    { title: 'Doors open', type: 'break', room: null },
  ]);
  expect(programme.entries.map(span)).toEqual(['05-04 07:00 +60', '05-04 07:00 +60']);
  expect(programme.skipped.map(({ reason }) => reason)).toEqual([
    'It has no start.',
    'The file marks it as “Nominated”.',
  ]);
});

const session = {
  id: '11',
  title: 'Dikes',
  startsAt: '2027-05-04T09:00:00Z',
  endsAt: '2027-05-04T09:45:00Z',
  room: 'Aula',
  speakers: [{ id: 's1', name: 'Li Wei' }],
  categories: [{ name: 'Track', categoryItems: [{ id: 2, name: 'Water' }] }],
};

test.each([
  [
    'Sessions',
    [
      { groupName: 'Water', sessions: [session] },
      { groupName: 'Expert', sessions: [session] },
    ],
  ],
  [
    'GridSmart',
    [
      {
        date: '2027-05-04T00:00:00',
        rooms: [{ sessions: [session] }, { sessions: [session] }],
        timeSlots: [{ rooms: [{ session }] }],
      },
    ],
  ],
])('the %s view gives a session once, however often it is listed', async (_view, json) => {
  const { entries, assumedTimezone } = await readText(json);
  expect(entries).toMatchObject([
    { key: '11', room: 'Aula', track: 'Water', speakers: [{ name: 'Li Wei' }] },
  ]);
  expect([entries.map(span), assumedTimezone]).toEqual([['05-04 09:00 +45'], null]);
});
