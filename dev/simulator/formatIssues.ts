import type { z } from 'zod/v3';

function formatIssue({ path, message }: z.ZodIssue): string {
  const field = path.join('.').replace(/\.(\d+)/g, '[$1]');
  return field ? `${message}, at ${field}` : message;
}

/** Returns one line per invalid field. */
export function formatIssues({ issues }: z.ZodError): string {
  return issues.map(formatIssue).join('\n');
}
