import { countOf } from '@core/utils/text/count-of';
import type { Bar } from '../../types/chart';

/** From how many gave one star, two stars and so on: the bars, best first, and a line that sums them up. */
export function starBars(byStars: number[]): { bars: Bar[]; summary: string } {
  const total = byStars.reduce((sum, count) => sum + count, 0);
  const mean = byStars.reduce((sum, count, index) => sum + count * (index + 1), 0) / total;
  return {
    bars: total
      ? byStars.map((value, index) => ({ label: countOf(index + 1, 'star'), value })).reverse()
      : [],
    summary: total ? `${mean.toFixed(1)} from ${countOf(total, 'rating')}` : '',
  };
}
