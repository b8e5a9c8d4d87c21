import { types } from 'node:util';
import type { AxiosAdapter } from 'axios';
import { shop, SERVER_URL } from '../shop';
import { phone, subscribe } from './state';

let underWay = 0;
let exchanges = 0;

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.isOnline }),
  addNetworkStateListener: (listener: (state: object) => void) =>
    subscribe(phone.process.networkListeners, listener),
};

/** Carries the app's requests to the real server, without a socket. */
export const adapter: AxiosAdapter = async (config) => {
  const { process } = phone;
  const method = config.method!.toUpperCase();
  const query = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
  const isLongPoll = config.url === '/changes' && query.length > 0;
  const checkLine = () => {
    if (!phone.isOnline || config.baseURL !== SERVER_URL) throw new Error('Network Error');
  };

  checkLine();
  phone.requests.push(`${method} ${config.url}`);
  exchanges += 1;
  if (!isLongPoll) underWay += 1;
  const response = await shop.server.app
    .inject({
      method: method as 'GET',
      url: config.url,
      query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
      headers: config.headers.toJSON() as Record<string, string>,
      payload: types.isArrayBuffer(config.data) ? Buffer.from(config.data) : config.data,
    })
    .finally(() => (underWay -= isLongPoll ? 0 : 1));
  exchanges += 1;
  if (phone.process !== process) return new Promise(() => {});
  checkLine();
  const { statusCode: status, body, rawPayload } = response;
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(rawPayload).buffer : body;
  return { status, statusText: '', data, headers: response.headers as never, config };
};

/** Resolves when the app and the server have nothing more to say, with no time passing. */
export async function quiet() {
  for (let calm = 0; calm < 4;) {
    const before = exchanges;
    await new Promise((resolve) => setImmediate(resolve));
    calm = underWay === 0 && exchanges === before ? calm + 1 : 0;
  }
}
