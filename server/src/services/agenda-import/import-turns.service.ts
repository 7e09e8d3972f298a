import pLimit from 'p-limit';
import { perContext } from '../../lib/runtime/context';

/** Each node runs one import at a time, so that imports do not make each other plan again. */
export const importTurns = perContext(() => pLimit(1));
