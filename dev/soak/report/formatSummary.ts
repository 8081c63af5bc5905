import type { SeedResult } from '../runSeed';

function formatRow(label: string, ...columns: (string | number)[]): string {
  return `${label.padEnd(52)}${columns.map((column) => String(column).padStart(11)).join('')}`;
}

/** Returns one row for each distinct label: how often it occurs, and in how many scenarios. */
function formatCounts(labelsByScenario: string[][]): string[] {
  const counts = new Map<string, { total: number; scenarioIndexes: Set<number> }>();
  for (const [index, labels] of labelsByScenario.entries()) {
    for (const label of labels) {
      const { total, scenarioIndexes } = counts.get(label) ?? {
        total: 0,
        scenarioIndexes: new Set<number>(),
      };
      counts.set(label, { total: total + 1, scenarioIndexes: scenarioIndexes.add(index) });
    }
  }
  return [...counts]
    .map(([label, { total, scenarioIndexes }]) => formatRow(`  ${label}`, total, scenarioIndexes.size))
    .sort();
}

function formatInvariant(name: string, results: SeedResult[]): string[] {
  const outcomes = results.flatMap(({ invariants }) =>
    invariants.filter((invariant) => invariant.name === name),
  );
  const heldCounts = outcomes.map(({ heldCount }) => heldCount).filter((count) => count > 0);
  return [
    formatRow(
      `  ${name}: held`,
      heldCounts.reduce((sum, count) => sum + count, 0),
      heldCounts.length,
    ),
    ...formatCounts(
      outcomes.map(({ exemptions }) => exemptions.map((exemption) => `  exempt: ${exemption}`)),
    ),
    ...formatCounts(outcomes.map(({ violations }) => violations.map(() => '  VIOLATED'))),
  ];
}

export function formatFailures({ seed, failures }: SeedResult): string {
  return `Seed ${seed}: ${failures[0]}${failures.length > 1 ? ` (and ${failures.length - 1} more)` : ''}`;
}

export function formatSummary(results: SeedResult[]): string {
  const invariantNames = new Set(results.flatMap(({ invariants }) => invariants.map(({ name }) => name)));
  const meanCpuMs = results.reduce((sum, { cpuMs }) => sum + cpuMs, 0) / results.length;
  return [
    '',
    formatRow('What occurred', 'Times', 'Scenarios'),
    ...formatCounts(results.map(({ incidents }) => incidents)),
    '',
    formatRow('Invariants', 'Cases', 'Scenarios'),
    ...[...invariantNames].flatMap((name) => formatInvariant(name, results)),
    '',
    `CPU time per scenario: ${Math.round(meanCpuMs)} ms`,
  ].join('\n');
}
