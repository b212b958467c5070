/** Implements RCTNetworking on `node:http`. Like Android, it rejects a FormData body with a non-multipart type. */
import { File } from 'expo-file-system';
import http from 'node:http';
import { DeviceEventEmitter } from 'react-native';

export const network = { isOffline: false };

const BOUNDARY = 'part-boundary';
const requestsById = new Map<number, http.ClientRequest>();

function encodeMultipart(formData, contentType = 'multipart/form-data') {
  if (!contentType.startsWith('multipart/')) throw new Error(`Invalid Content-Type for FormData: ${contentType}`);
  const chunks = formData
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? new File(uri).bytesSync(),
      '\r\n',
    ]);
  return {
    body: Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk))),
    headers: { 'content-type': `${contentType}; boundary=${BOUNDARY}` },
  };
}

export default {
  addListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener),
  abortRequest: (requestId) => requestsById.get(requestId)!.destroy(),

  sendRequest(method, _trackingName, url, headers, data, responseType, _incremental, _timeout, onCreated) {
    const requestId = requestsById.size + 1;
    const emitEvent = (eventName: string, ...args: unknown[]) =>
      DeviceEventEmitter.emit(eventName, [requestId, ...args]);
    const multipart = data instanceof FormData ? encodeMultipart(data, headers['content-type']) : undefined;
    const request = http.request(url, { method, agent: false, headers: { ...headers, ...multipart?.headers } });
    request.on('response', (response) => {
      const chunks: Buffer[] = [];
      emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('end', () => {
        emitEvent(
          'didReceiveNetworkData',
          Buffer.concat(chunks).toString(responseType === 'base64' ? 'base64' : 'utf8'),
        );
        emitEvent('didCompleteNetworkResponse', null);
      });
    });
    request.on('error', ({ message }) => emitEvent('didCompleteNetworkResponse', message));
    requestsById.set(requestId, request);
    onCreated(requestId);
    if (network.isOffline) request.destroy(new Error('network.isOffline is true'));
    else request.end(multipart?.body ?? data ?? undefined);
  },
};
