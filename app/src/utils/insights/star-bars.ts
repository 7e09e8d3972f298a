import type { Wording } from '@core/utils/i18n/wording';
import type { Bar } from '../../types/chart';

/** `4.0` or `4,0`. */
export const meanLabel = (mean: number, { intlLocale }: Wording): string =>
  mean.toLocaleString(intlLocale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** From how many gave one star, two stars and so on: the bars, best first, and a line that sums them up. */
export function starBars(byStars: number[], words: Wording): { bars: Bar[]; summary: string } {
  const total = byStars.reduce((sum, count) => sum + count, 0);
  const mean = byStars.reduce((sum, count, index) => sum + count * (index + 1), 0) / total;
  return {
    bars: total
      ? byStars
          .map((value, index) => ({ label: words.t('ratings.starCount', { count: index + 1 }), value }))
          .reverse()
      : [],
    summary: total ? words.t('ratings.summary', { mean: meanLabel(mean, words), count: total }) : '',
  };
}
