import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { createAbortedResult, type SeedResult } from './runSeed';

/** A loop that neither waits nor makes a call never returns to the virtual clock, so only real time can end it. */
const SEED_TIMEOUT_MS = 120_000;

/** Returns null if the worker died, from an uncaught error or the timeout. */
async function requestResult(worker: ChildProcess, seed: number): Promise<SeedResult | null> {
  const listeners = new AbortController();
  const timeout = setTimeout(() => worker.kill('SIGKILL'), SEED_TIMEOUT_MS);
  worker.send(seed);
  const result = await Promise.race([
    once(worker, 'message', listeners).then(([message]) => message as SeedResult),
    once(worker, 'exit', listeners).then(() => null),
  ]);
  clearTimeout(timeout);
  listeners.abort();
  return result;
}

async function runWorker(seeds: Iterable<number>, onResult: (result: SeedResult) => void): Promise<void> {
  const startWorker = (): ChildProcess => fork(require.resolve('./worker'));
  let worker = startWorker();
  for (const seed of seeds) {
    const result = await requestResult(worker, seed);
    const cause = worker.killed
      ? `No result within timeoutMs=${SEED_TIMEOUT_MS}`
      : 'Uncaught error in the worker';
    onResult(result ?? createAbortedResult(seed, cause));
    if (!result) worker = startWorker();
  }
  worker.kill();
}

/** Replays `seeds` in `workerCount` child processes, which take them from one shared iterator. */
export async function runSeeds(
  seeds: number[],
  workerCount: number,
  onResult: (result: SeedResult) => void,
): Promise<void> {
  const remainingSeeds = seeds.values();
  await Promise.all(Array.from({ length: workerCount }, () => runWorker(remainingSeeds, onResult)));
}
