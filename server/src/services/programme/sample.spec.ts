import { describe, expect, it } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { useForum } from '../../../../test/support/use-forum';

describe('the sample programme', () => {
  const forum = useForum({ sample: true });

  it('has several sessions live for 40 more minutes, with a keynote by the printed speaker', async () => {
    const [sessions, rooms, speakers] = await Promise.all(
      (['GET /sessions', 'GET /rooms', 'GET /speakers'] as const).map((key) => forum.organiser.call(key)),
    );
    const live = sessions.filter(
      (s: any) => s.status === 'live' && Date.parse(s.end) > forum.clock.now() + 40 * MINUTE,
    );
    const keynote = live.find((s: any) => s.type === 'keynote');
    expect(sessions.length).toBeGreaterThan(45);
    expect(live).toHaveLength(4);
    expect(rooms.find((r: any) => r.id === keynote.roomId).name).toBe('Main Hall');
    expect(speakers.find((s: any) => s.id === keynote.speakerIds[0]).userId).toBe(forum.sample.speaker.id);
    expect((await forum.organiser.call('GET /bookmarks')).length).toBeGreaterThan(5);
  });
});
