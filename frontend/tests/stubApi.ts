import { AxiosError } from 'axios';

import { client } from '../api/generated/client.gen';

/** Answers requests from `handlers`, keyed like "GET /me". Any other request fails as if offline. */
export function stubApi(handlers = {}) {
  client.setConfig({
    adapter: async (config) => {
      const handleRequest =
        handlers[`${config.method.toUpperCase()} ${new URL(config.url, 'http://localhost').pathname}`];
      if (!handleRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return { status: 200, statusText: 'OK', headers: {}, config, data: await handleRequest(config) };
    },
  });
}
