import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';

import { formatIssues } from '@dev/simulator/formatIssues';

import { formatRecord } from './report/formatRecord';
import { formatFailures, formatSummary } from './report/formatSummary';
import { runSeed, type SeedResult } from './runSeed';
import { runSeeds } from './workerPool';

const USAGE = 'Usage: npm run test:soak -- [--count N] [--first-seed N] [--workers N] | [--seed N]';

const positiveIntegerSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(2 ** 31);
const optionsSchema = z.object({
  count: positiveIntegerSchema.default(10_000),
  'first-seed': positiveIntegerSchema.default(1),
  workers: positiveIntegerSchema.default(availableParallelism()),
  seed: positiveIntegerSchema.optional(),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const names = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${formatIssues(error)}\n${USAGE}`);
  return data;
}

async function replayOneSeed(seed: number): Promise<SeedResult[]> {
  const { record, result } = await runSeed(seed);
  console.log(formatRecord(record, result.invariants));
  return [result];
}

async function replayManySeeds({ count, workers, 'first-seed': firstSeed }: Options): Promise<SeedResult[]> {
  const results: SeedResult[] = [];
  const seeds = Array.from({ length: count }, (_, index) => firstSeed + index);
  await runSeeds(seeds, Math.min(workers, count), (result) => {
    results.push(result);
    if (result.failures.length > 0) console.log(formatFailures(result));
    if (results.length % 500 === 0) console.log(`Replayed ${results.length} of ${count} scenarios`);
  });
  return results;
}

async function runSoakTest(): Promise<void> {
  const options = parseOptions();
  const results = await (options.seed === undefined ? replayManySeeds(options) : replayOneSeed(options.seed));
  const failedCount = results.filter(({ failures }) => failures.length > 0).length;
  console.log(formatSummary(results));
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

runSoakTest().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
