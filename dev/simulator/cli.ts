import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { formatJson, formatTimeline } from './formatResult';
import { replayScenario } from './replayScenario';
import { parseScenario } from './scenario';

const USAGE = 'Usage: npm run --silent simulate -- [--json] FILE...';

function reportError(context: string, error: Error): void {
  console.error(`${context}: ${error.message}`);
  if (error.cause instanceof Error) reportError('Caused by', error.cause);
  process.exitCode = 1;
}

async function simulateFile(path: string, printsJson: boolean): Promise<void> {
  const scenario = parseScenario(JSON.parse(await readFile(path, 'utf8')));
  const result = await replayScenario(scenario);
  console.log(printsJson ? formatJson(result) : formatTimeline(scenario, result));
}

async function runSimulator(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { json: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (paths.length === 0) throw new Error(`No scenario file given\n${USAGE}`);
  for (const path of paths)
    await simulateFile(path, values.json).catch((error: Error) => reportError(path, error));
}

runSimulator().catch((error: Error) => reportError('simulate', error));
