import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

export interface HttpResponse {
  status: number;
  body: Buffer;
}

/**
 * Sends one request and never repeats it. `options.timeout` limits silence, not total time.
 * `fetch` is no option here: it gives up after 5 minutes, and centering can take 20.
 */
export function sendHttpRequest(
  url: URL,
  options: http.RequestOptions & { timeout: number },
  body?: string | Buffer,
): Promise<HttpResponse> {
  const transport = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    const request = transport.request(url, options, (response) => {
      buffer(response).then(
        (content) =>
          resolve({ status: response.statusCode ?? 0, body: content }),
        reject,
      );
    });
    request.on('timeout', () =>
      request.destroy(new Error(`No response within ${options.timeout} ms`)),
    );
    request.on('error', reject);
    request.end(body);
  });
}
