import { checkInvariants, type NamedResult } from './invariants/checkInvariants';
import { replaySoakScenario } from './replay/replaySoakScenario';
import type { SoakRecord } from './replay/soakRecord';
import { listIncidents } from './report/listIncidents';
import { createScenario } from './scenario/createScenario';

export interface SeedResult {
  seed: number;
  /** Empty if the scenario passed. */
  failures: string[];
  /** The kind of each fault, event and run outcome. */
  incidents: string[];
  invariants: NamedResult[];
  cpuMs: number;
}

export function createAbortedResult(seed: number, cause: string): SeedResult {
  return { seed, failures: [`replay: ${cause}`], incidents: [], invariants: [], cpuMs: 0 };
}

export async function runSeed(seed: number): Promise<{ result: SeedResult; record: SoakRecord }> {
  const initialUsage = process.cpuUsage();
  const record = await replaySoakScenario(createScenario(seed));
  const invariants = checkInvariants(record);
  const failures = invariants.flatMap(({ name, violations }) =>
    violations.map(({ message }) => `${name}: ${message}`),
  );
  const { user, system } = process.cpuUsage(initialUsage);
  return {
    record,
    result: { seed, failures, invariants, incidents: listIncidents(record), cpuMs: (user + system) / 1000 },
  };
}
