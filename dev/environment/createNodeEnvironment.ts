import { setImmediate } from 'node:timers/promises';

import { openSqlJsDatabase } from '@dev/fake-phone/sqlJsDatabase';

import { Environment, type EnvironmentOptions } from './environment';

/** The user cancels the time picker, until `phone.timePicker` is replaced. */
export async function createNodeEnvironment(options?: EnvironmentOptions): Promise<Environment> {
  const database = await openSqlJsDatabase();
  const timePicker = { pickTime: async (): Promise<null> => null };
  return new Environment({ database, timePicker, waitForMacrotask: () => setImmediate() }, options);
}
