// Encodes one image, in a process that ends itself before it takes too much memory.
import { refusalData, type Refusal } from '@core/types/errors';
import { toWebp } from './lib/images/image-codec';
import type { ImageOrder, ImageOutcome } from './types/image';

// An ordinary exit would wait for the decoder's threads.
const die = (): void => void process.kill(process.pid, 'SIGKILL');

process.once('disconnect', die);
process.once('message', ({ bytes, shape, megabytes }: ImageOrder) => {
  setInterval(() => process.memoryUsage.rss() > megabytes * 1024 * 1024 && die(), 20);
  const answer = (outcome: ImageOutcome): unknown => process.send?.(outcome);
  toWebp(bytes, shape).then(
    (image) => answer({ image }),
    (refusal: Refusal) => answer({ refusal: refusalData(refusal) }),
  );
});
