import type { EngineDependencies } from '@/platform/dependencies';

import { assertSuccessStatus, createJsonRequest, rethrowTransportError } from '../jsonHttp';

/** Triggers a Webhooks event. The request is not idempotent, so a failed one must not be retried. */
export async function sendIftttEvent(
  { httpTransport, serviceUrls }: Pick<EngineDependencies, 'httpTransport' | 'serviceUrls'>,
  key: string,
  eventName: string,
  values: string[],
): Promise<void> {
  const [value1, value2, value3] = values;
  const path = `/trigger/${encodeURIComponent(eventName)}/with/key/${encodeURIComponent(key)}`;
  const request = createJsonRequest('POST', serviceUrls.ifttt + path, { value1, value2, value3 });
  const response = await httpTransport.sendRequest(request).catch(rethrowTransportError);
  assertSuccessStatus(response, [401]);
}
