import type { SoakRecord } from '../replay/soakRecord';

export interface Violation {
  timestamp: number;
  message: string;
}

export interface InvariantResult {
  heldCount: number;
  /** The name of the exemption, once for each case that needed it. */
  exemptions: string[];
  violations: Violation[];
}

export type Invariant = (record: SoakRecord) => InvariantResult;

export type Exemptions<Case> = Record<string, (testCase: Case, record: SoakRecord) => boolean>;

interface InvariantDefinition<Case> {
  /** Returns the situations in which the invariant applies. */
  listCases(record: SoakRecord): Case[];
  isSatisfied(testCase: Case, record: SoakRecord): boolean;
  /** Consulted, in order, only for a case that is not satisfied. */
  exemptions?: Exemptions<Case>;
  describeViolation(testCase: Case): string;
}

export function defineInvariant<Case extends { timestamp: number }>(
  definition: InvariantDefinition<Case>,
): Invariant {
  const exemptions = Object.entries(definition.exemptions ?? {});
  return (record) => {
    const result: InvariantResult = { heldCount: 0, exemptions: [], violations: [] };
    for (const testCase of definition.listCases(record)) {
      if (definition.isSatisfied(testCase, record)) {
        result.heldCount += 1;
        continue;
      }
      const [name] = exemptions.find(([, isExempt]) => isExempt(testCase, record)) ?? [];
      if (name) result.exemptions.push(name);
      else
        result.violations.push({
          timestamp: testCase.timestamp,
          message: definition.describeViolation(testCase),
        });
    }
    return result;
  };
}
