import { expect, it } from 'vitest';
import type { Session } from '../../types/agenda';
import { agendaDays, agendaItems, currentDay, indexOfNow, openingDay } from './agenda-days';
import { changesSince } from './session-changes';
import { fieldsOf, requestOf } from './session-form';

const ZONE = 'Europe/Brussels';
const at = (time: string) => Date.parse(`2027-05-${time}+02:00`);
const session = (id: string, start: string, end: string, more = {}) =>
  ({ id, title: id, type: 'talk', start: at(start), end: at(end), cancelled: false, ...more }) as Session;
const ids = (sessions: Session[]) => sessions.map(({ id }) => id);

it('sessions past midnight, before 06:00 or over 24 hours long neither vanish nor land on the wrong day', () => {
  const sessions = [
    session('long', '04T10:00', '06T12:00'),
    session('till midnight', '04T22:00', '05T00:00'),
    session('party', '04T23:00', '05T02:00'),
    session('dawn', '05T00:30', '05T05:00'),
    session('stray', '09T10:00', '09T11:00'),
  ];
  const days = agendaDays(sessions, ['2027-05-04', '2027-05-05', '2027-05-06'], ZONE);
  expect([...days].map(([date, day]) => [date.slice(8), ids(day.continuing), ids(day.sessions)])).toEqual([
    ['04', [], ['long', 'till midnight', 'party']],
    ['05', ['long', 'party'], ['dawn']],
    ['06', ['long'], []],
    ['09', [], ['stray']],
  ]);
  expect(['01', '06', '07', '20'].map((day) => openingDay(days, `2027-05-${day}`).slice(8))).toEqual([
    '04',
    '06',
    '09',
    '04',
  ]);
});

it('now is the latest group on air, but not an all-day exhibition', () => {
  const sessions = [
    session('expo', '04T08:00', '04T18:00'),
    session('keynote', '04T12:00', '04T13:00'),
    session('short', '04T12:15', '04T12:30'),
    session('last', '04T14:00', '04T15:00'),
  ];
  const items = agendaItems({ sessions, continuing: [] });
  const shown = (time: string) => items[indexOfNow(items, at(`04T${time}`)) + 1]!.key;
  expect(['07:00', '12:20', '12:40', '13:30', '20:00'].map(shown)).toEqual([
    'expo',
    'short',
    'keynote',
    'last',
    'last',
  ]);
});

it('a party is in view until it ends, on a middle night and on the last', () => {
  const sessions = [
    session('first party', '04T22:00', '05T02:00'),
    session('morning', '05T09:00', '05T10:00'),
    session('last party', '05T22:00', '06T02:00'),
  ];
  const days = agendaDays(sessions, ['2027-05-04', '2027-05-05'], ZONE);
  const shown = (time: string) => {
    const today = `2027-05-${time.slice(0, 2)}`;
    const items = agendaItems(days.get(openingDay(days, currentDay(days, today, at(time))))!);
    return items[indexOfNow(items, at(time)) + 1]!.key;
  };
  expect(['05T00:20', '05T01:50', '05T02:10', '06T00:20', '06T01:50'].map(shown)).toEqual([
    'first party',
    'first party',
    'morning',
    'last party',
    'last party',
  ]);
});

it('says what changed since the version seen, against what the user saw', () => {
  const was = (start: string, end: string) => ({
    start: new Date(at(start)).toISOString(),
    end: new Date(at(end)).toISOString(),
  });
  const edits = [
    { at: '1', was: { title: 'Seen already' } },
    { at: '2', was: was('04T09:00', '04T10:00') },
    { at: '3', was: { ...was('04T10:00', '04T11:00'), roomName: 'Hall' } },
  ];
  expect(changesSince(session('s', '04T11:00', '04T12:00', { edits }), '1', 'Loft', ZONE)).toEqual([
    {
      key: 'programme.timeChanged',
      params: {
        start: { time: at('04T11:00') },
        end: { time: at('04T12:00') },
        oldStart: { time: at('04T09:00') },
        oldEnd: { time: at('04T10:00') },
      },
    },
    { key: 'programme.roomChanged', params: { now: 'Loft', was: 'Hall' } },
  ]);
});

it('times are not an hour off in the editor on the day that the clocks change', () => {
  // The second 02:30 of the night on which Brussels leaves summer time.
  const saved = {
    title: 'Night',
    type: 'talk',
    start: '2027-10-31T01:30:00.000Z',
    end: '2027-10-31T09:00:00.000Z',
    speakerIds: [],
  };
  const loaded = fieldsOf(saved as never, ZONE);
  expect([loaded.start, loaded.end]).toEqual(['2027-10-31T02:30', '2027-10-31T10:00']);
  expect(requestOf({ ...loaded, end: '2027-10-31T11:00' }, ZONE)).toMatchObject({
    start: saved.start,
    end: '2027-10-31T10:00:00.000Z',
  });
});
