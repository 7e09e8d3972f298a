import '@angular/compiler';
import { Injector, runInInjectionContext } from '@angular/core';
import { Subject } from 'rxjs';
import { afterAll, expect, it, vi } from 'vitest';
import { OPEN_DOOR } from '@core/guards/admission';
import { CurrentForum } from '../../lib/data/current-forum';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Admission } from './admission.service';
import { DoorList } from './door-list.service';
import { Doors } from './doors.service';
import { Scans } from './scans.service';

vi.hoisted(() => vi.stubGlobal('SERVER_URL', '').stubGlobal('navigator', { userAgent: '' }));
afterAll(() => void vi.unstubAllGlobals());

const NOW = Date.parse('2027-05-04T07:00:00Z');
const ada = { id: 'ada', name: 'Ada', organisation: null };
const ben = { id: 'ben', name: 'Ben', organisation: null };
const earlier = { id: 'earlier', person: ada, sessionId: null, at: NOW - 60_000, undone: false };

/** Scans a code that the phone's saved list gives to Ada. With no `check`, the server does not answer. */
async function scanWith(check?: object, before: object[] = []) {
  const scans: any[] = structuredClone(before);
  const call = async () => check ?? Promise.reject(new Error('Timed out'));
  const holderOf = async () => ({ person: ada, ended: false });
  const providers = [
    { provide: Api, useValue: { call } },
    { provide: Clock, useValue: { now: () => NOW } },
    { provide: Connectivity, useValue: { online: () => true } },
    { provide: CurrentForum, useValue: { zone: () => 'UTC' } },
    { provide: Doors, useValue: { rule: () => OPEN_DOOR, sessionId: () => null } },
    { provide: DoorList, useValue: { holderOf, reload: async () => undefined } },
    {
      provide: Scans,
      useValue: {
        confirmed: new Subject(),
        recent: () => scans,
        lastAt: () => undefined,
        add: (person: typeof ada) => scans[scans.push({ ...earlier, id: person.id, person, at: NOW }) - 1],
        undo: (id: string) => (scans.find((scan) => scan.id === id).undone = true),
      },
    },
  ];
  const admission = runInInjectionContext(Injector.create({ providers }), () => new Admission());
  await admission.scan('T-1');
  await new Promise((resolve) => setTimeout(resolve));
  const verdict = admission.verdict();
  return [
    verdict?.kind === 'no' ? verdict.refusal : verdict?.kind,
    scans.filter(({ undone }) => !undone).map(({ id }) => id),
  ];
}

it.each([
  ['a valid code', { person: ada, refusal: null }, ['yes', ['ada']]],
  ['a badge that a reprint ended', { person: ada, refusal: 'replaced' }, ['replaced', []]],
  ['an ended ticket code', { person: null, refusal: 'unknown' }, ['unknown', []]],
  ['a ticket that went to someone else', { person: ben, refusal: null }, ['yes', ['ben']]],
  ['a code that the server does not answer for', undefined, ['yes', ['ada']]],
])('an online door with an old list judges %s', async (_, check, expected) => {
  expect(await scanWith(check)).toEqual(expected);
});

it('an ended badge does not undo an earlier entry', async () => {
  expect(await scanWith({ person: ada, refusal: 'replaced' }, [earlier])).toEqual(['replaced', ['earlier']]);
});
