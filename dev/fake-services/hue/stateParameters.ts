import { z } from 'zod/v3';

import type { JsonObject } from '../fakeService';
import type { FakeHueLight } from './fakeHueLight';
import { createErrorItem, createSuccessItem, type ResourceRequest, type ResultItem } from './hueResults';

const uint16Schema = z.number().int().min(0).max(65535);
const coordinateSchema = z.number().min(0).max(1);
const parametersSchema = z.object({
  on: z.boolean(),
  bri: z.number().int().min(1).max(254),
  hue: uint16Schema,
  sat: z.number().int().min(0).max(254),
  xy: z.tuple([coordinateSchema, coordinateSchema]),
  ct: uint16Schema,
  transitiontime: uint16Schema,
});
const schemasByName = new Map<string, z.ZodType>(Object.entries(parametersSchema.shape));

export type StateParameters = Partial<z.infer<typeof parametersSchema>>;

type ParameterError = 'unknownParameter' | 'invalidValue' | 'lightOff';

function findValueError(name: string, value: unknown): ParameterError | null {
  const schema = schemasByName.get(name);
  if (!schema) return 'unknownParameter';
  return schema.safeParse(value).success ? null : 'invalidValue';
}

/** Applies the valid parameters to `lights`, and returns one result item per parameter. */
function applyState(
  lights: FakeHueLight[],
  { segments, body, origin }: ResourceRequest,
  findLightError: (name: string) => ParameterError | null,
): ResultItem[] {
  const validParameters: JsonObject = {};
  const items = Object.entries(body).map(([name, value]) => {
    const error = findValueError(name, value) ?? findLightError(name);
    if (error) return createErrorItem(error, [...segments, name], value);
    validParameters[name] = value;
    return createSuccessItem([...segments, name], value);
  });
  for (const light of lights) light.applyParameters(validParameters, origin);
  // A real bridge does not keep the request's order.
  return items.reverse();
}

export function applyLightState(light: FakeHueLight, request: ResourceRequest): ResultItem[] {
  const staysOff = !light.getTargetState().on && request.body.on !== true;
  return applyState([light], request, (name) => {
    if (!light.supportsParameter(name)) return 'unknownParameter';
    return staysOff && name !== 'on' && name !== 'transitiontime' ? 'lightOff' : null;
  });
}

/** A group action is a broadcast, so its result says nothing about the individual lights. */
export function applyGroupAction(lights: FakeHueLight[], request: ResourceRequest): ResultItem[] {
  return applyState(lights, request, () => null);
}
