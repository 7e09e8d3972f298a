import { expect, test } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { wallTime } from '@core/utils/time/forum-time';
import { daytimeZone } from './sample-zone';

test('the sample is in its working day at any hour of the year', () => {
  for (let at = Date.UTC(2027, 0); at < Date.UTC(2028, 0); at += 7.25 * HOUR) {
    expect(wallTime(at, daytimeZone(at, 'UTC')).time).toMatch(/^(09|1[0-5]):/);
  }
});
