import { createAbortedResult, runSeed } from './runSeed';

process.on('message', (seed: number) => {
  void runSeed(seed)
    .then(
      ({ result }) => result,
      (error: unknown) => createAbortedResult(seed, String(error)),
    )
    .then((result) => process.send?.(result));
});
