import { z } from 'zod/v3';

import { ConnectionError } from '../connectionError';
import { validateBody } from '../jsonHttp';

export const HUE_ERROR_TYPES = {
  unauthorized: 1,
  unknownResource: 3,
  linkButtonNotPressed: 101,
  lightOff: 201,
  groupTableFull: 301,
  scheduleTableFull: 701,
  internalError: 901,
} as const;

// An error's `address` and `description` are not read, because they can contain the username.
const resultItemsSchema = z.array(
  z.object({
    success: z.union([z.string(), z.record(z.string(), z.unknown())]).optional(),
    error: z.object({ type: z.number() }).optional(),
  }),
);

/** The items of a result array. One request can have both successes and errors. */
export interface HueResult {
  /** The fields of all success items, such as `id` or `/lights/1/state/on`. */
  successes: Record<string, unknown>;
  errorTypes: number[];
}

/** Throws a `ConnectionError` if any item has an error that concerns the whole connection. */
export function parseResult(body: unknown): HueResult {
  const result: HueResult = { successes: {}, errorTypes: [] };
  for (const { success, error } of validateBody(body, resultItemsSchema)) {
    if (typeof success === 'object') Object.assign(result.successes, success);
    if (error) result.errorTypes.push(error.type);
  }
  const { unauthorized, internalError } = HUE_ERROR_TYPES;
  if (result.errorTypes.some((type) => type === unauthorized || type === internalError)) {
    throw createResultError(result);
  }
  return result;
}

export function createResultError({ errorTypes }: HueResult): ConnectionError {
  const kind = errorTypes.includes(HUE_ERROR_TYPES.unauthorized) ? 'unauthorized' : 'badResponse';
  return new ConnectionError(kind, `Bridge request failed: errorTypes=${errorTypes.join(',')}`);
}
