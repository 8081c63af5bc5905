import { fetch } from 'expo/fetch';

import { type HttpRequest, type HttpResponse, type HttpTransport, TransportError } from '@/platform/network';

import { timer } from './timer';

async function fetchResponse(
  { method, url, headers, body }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const response = await fetch(url, { method, headers, body, signal, credentials: 'omit' });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers.entries()),
    body: await response.text(),
  };
}

export const httpTransport: HttpTransport = {
  sendRequest: (request) =>
    new Promise((resolve, reject) => {
      const controller = new AbortController();
      // The timer rejects by itself, because Expo's `text()` never settles after an abort or a broken connection.
      const cancelTimer = timer.startTimer(request.timeoutMs, () => {
        reject(new TransportError('timeout'));
        controller.abort();
      });
      fetchResponse(request, controller.signal)
        .finally(cancelTimer)
        .then(resolve, () => reject(new TransportError('network')));
    }),
};
