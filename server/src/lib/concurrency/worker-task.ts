import { parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal, refusalData, refusalFrom, tooLarge, type RefusalData } from '@core/types/errors';
import { MINUTE } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { workerFile } from '../files/package-files';

const HEAP_MEGABYTES = 1024;
const LONGEST_RUN = 2 * MINUTE;
/** One worker at a time, so that their heaps do not add up. */
const inTurn = pLimit(1);

/** Pure work on values that can be cloned. A Buffer arrives as a Uint8Array. */
export type WorkerTask = (input: never, progress: (fraction: number) => void) => unknown;

type Message = { progress: number } | { result: unknown } | { refusal: RefusalData };

/**
 * Runs a task listed in `worker.ts` on a thread of its own, so that a large file never stalls a live poll.
 * Name the task's type with `import type`, which keeps its libraries out of the server's memory.
 */
export function runInWorker<Task extends WorkerTask>(
  name: string,
  input: Parameters<Task>[0],
  onProgress?: (fraction: number) => void,
): Promise<Awaited<ReturnType<Task>>> {
  return inTurn(() => startWorker<Task>(name, input, onProgress));
}

function startWorker<Task extends WorkerTask>(
  name: string,
  input: Parameters<Task>[0],
  onProgress?: (fraction: number) => void,
): Promise<Awaited<ReturnType<Task>>> {
  const worker = new Worker(workerFile, {
    workerData: { name, input },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES, maxYoungGenerationSizeMb: 96 },
  });
  const tooMuch = tooLarge(phrase('refusal.fileTooComplex'));
  let timer: NodeJS.Timeout;
  return new Promise<Awaited<ReturnType<Task>>>((resolve, reject) => {
    timer = setTimeout(() => reject(tooMuch), LONGEST_RUN);
    worker.on('error', (error: NodeJS.ErrnoException) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooMuch : error),
    );
    worker.on('message', (message: Message) => {
      if ('progress' in message) return onProgress?.(message.progress);
      if ('result' in message) return resolve(message.result as Awaited<ReturnType<Task>>);
      reject(refusalFrom(message.refusal));
    });
  }).finally(() => {
    clearTimeout(timer);
    return worker.terminate();
  });
}

/** The thread's side of `runInWorker`. */
export async function serveWorkerTask(tasks: Record<string, () => Promise<WorkerTask>>): Promise<void> {
  const { name, input } = workerData as { name: string; input: never };
  const post = (message: Message): void => parentPort?.postMessage(message);
  const task = await tasks[name]?.();
  if (!task) throw new Error(`worker.ts lists no task named ${name}.`);
  try {
    post({ result: await task(input, (progress) => post({ progress })) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    post({ refusal: refusalData(error) });
  }
}
