import type { HttpRequest } from '@/platform/network';

import type { ChangeOrigin } from '../fakeLight';
import type { JsonObject } from '../fakeService';

/** An authorized request. `segments` are the path segments after the username. */
export interface ResourceRequest {
  method: HttpRequest['method'];
  segments: string[];
  body: JsonObject;
  origin: ChangeOrigin;
}

const ERRORS = {
  unauthorized: [1, 'unauthorized user'],
  invalidJson: [2, 'body contains invalid json'],
  unknownResource: [3, 'resource not available'],
  unknownMethod: [4, 'method not available for resource'],
  unknownParameter: [6, 'parameter not available'],
  invalidValue: [7, 'invalid value for parameter'],
  linkButton: [101, 'link button not pressed'],
  lightOff: [201, 'parameter is not modifiable. Device is set to off.'],
  groupTableFull: [301, 'group could not be created. Group table is full.'],
  scheduleTableFull: [701, 'Schedule list is full'],
  noTimeZone: [702, 'Schedule time-zone not valid'],
} as const;

export type ResultItem =
  { success: JsonObject | string } | { error: { type: number; address: string; description: string } };

/** Like a real bridge, it repeats the refused `value` in the description, even if that contains the username. */
export function createErrorItem(name: keyof typeof ERRORS, segments: string[], value?: unknown): ResultItem {
  const [type, text] = ERRORS[name];
  const description = value === undefined ? text : `${text}, ${JSON.stringify(value)}`;
  return { error: { type, address: `/${segments.join('/')}`, description } };
}

export function createSuccessItem(segments: string[], value: unknown): ResultItem {
  return { success: { [`/${segments.join('/')}`]: value } };
}
