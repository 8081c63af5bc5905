import { useContext } from 'react';

import { EngineContext } from '@/context/EngineContext';
import { type BugReportInput, createBugReport } from '@/services/bugReport';

import { type Command, useCommand } from './useCommand';
import { useDependencies } from './useDependencies';

const REPORT_FILE_NAME = 'foredawn-bug-report.txt';

/** Builds a bug report and opens the share sheet for it, then calls `onShared`. It also works without an engine. */
export function useShareBugReport(onShared?: () => void): Command<[input: BugReportInput]> {
  const dependencies = useDependencies();
  const engine = useContext(EngineContext);
  return useCommand('share the report', async (input: BugReportInput) => {
    const report = await createBugReport(input, dependencies, engine);
    await dependencies.shareSheet.shareTextFile(REPORT_FILE_NAME, report);
    onShared?.();
  });
}
