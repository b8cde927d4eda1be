import { minutesToMilliseconds } from 'date-fns';
import { Piscina } from 'piscina';
import type { DetectedFace, FaceRecognizer } from '../ports/face-recognizer';

const DETECTION_TIMEOUT_MS = 60_000;
const MAX_QUEUED_PHOTO_COUNT = 16;
/** An idle thread ends, which frees the model's memory. */
const IDLE_TIMEOUT_MS = minutesToMilliseconds(10);
/** On a busy CPU, the thread that opens doors runs first. Linux alone sets priority per thread. */
const NICE_INCREMENT = process.platform === 'linux' ? 5 : 0;

type WorkerPool = Piscina<Uint8Array, DetectedFace[]>;

function createWorkerPool(): WorkerPool {
  const workerPool: WorkerPool = new Piscina({
    filename: new URL('./face-api-worker-entry.js', import.meta.url).href,
    // The entry loads TypeScript itself, whichever loader the main thread uses.
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    maxQueue: MAX_QUEUED_PHOTO_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement: NICE_INCREMENT,
  });
  // A thread that fails between photos emits this event. Without a listener, it ends the process.
  workerPool.on('error', (error: Error) => process.emitWarning(error));
  return workerPool;
}

/** Runs the model in one worker thread, which starts on first use. */
export function createFaceApiRecognizer(): FaceRecognizer {
  let workerPool: WorkerPool | undefined;
  return {
    detectFaces(jpeg) {
      workerPool ??= createWorkerPool();
      return workerPool.run(jpeg, { signal: AbortSignal.timeout(DETECTION_TIMEOUT_MS) });
    },
  };
}
