import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import remove from 'lodash/remove';

import { type ApiProcess, HOST } from './apiProcess';

export type Fault =
  | 'dropRequest'
  | 'delayRequest'
  | 'dropResponse'
  | 'replaceResponseWith500'
  | 'restartAppBeforeCommit'
  | 'restartAppAfterCommit'
  | 'killApiDuringRequest'
  | 'killApiAfterCommit';

type ApiRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: Buffer };
type ApiResponse = { status: number; headers?: IncomingMessage['headers']; body: Buffer | string };
type Options = {
  api: ApiProcess;
  restartApp: () => Promise<unknown>;
  getNextFault: () => Fault | undefined;
  /** Returns how many later requests reach the API before a delayed one. */
  getDelayLength: () => number;
};

/** Forwards the app's requests to the API, and injects the faults that `getNextFault` names. */
export class FaultProxy {
  readonly injectedFaults: Fault[] = [];
  /** The status of each response that the API itself sent, in order. */
  readonly apiStatuses: number[] = [];
  private requestCount = 0;
  private readonly delayedRequests: { request: ApiRequest; dueRequestCount: number }[] = [];

  private readonly server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await buffer(request);
    await this.forwardDueRequests();
    this.requestCount += 1;
    const result = await this.handleRequest({ method, url, headers, body });
    if (result) response.writeHead(result.status, result.headers).end(result.body);
    else response.destroy();
  });

  constructor(private readonly options: Options) {}

  /** Returns the proxy's URL. */
  async startServer() {
    await once(this.server.listen(0, HOST), 'listening');
    return `http://${HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  stopServer() {
    this.server.close().closeAllConnections();
  }

  /** Returns null to close the connection without a response. */
  private async handleRequest(request: ApiRequest): Promise<ApiResponse | null> {
    const { api, restartApp, getNextFault, getDelayLength } = this.options;
    const fault = getNextFault();
    if (!fault) return this.forwardRequest(request);
    this.injectedFaults.push(fault);
    switch (fault) {
      case 'dropRequest':
        return null;
      case 'delayRequest':
        this.delayedRequests.push({ request, dueRequestCount: this.requestCount + getDelayLength() });
        return null;
      case 'dropResponse':
        await this.forwardRequest(request);
        return null;
      case 'replaceResponseWith500':
        await this.forwardRequest(request);
        return { status: 500, body: 'Internal Server Error' };
      case 'restartAppBeforeCommit':
        await restartApp();
        return null;
      case 'restartAppAfterCommit':
        await this.forwardRequest(request);
        await restartApp();
        return null;
      case 'killApiDuringRequest':
        await Promise.allSettled([this.forwardRequest(request, () => void api.killProcess())]);
        await api.startProcess();
        return null;
      case 'killApiAfterCommit':
        await this.forwardRequest(request);
        await api.killProcess();
        await api.startProcess();
        return null;
    }
  }

  private async forwardDueRequests() {
    const dueRequests = remove(this.delayedRequests, (item) => item.dueRequestCount <= this.requestCount);
    for (const { request } of dueRequests) await this.forwardRequest(request);
  }

  private async forwardRequest(request: ApiRequest, onSent?: () => void): Promise<ApiResponse> {
    const { method, url: path, headers, body } = request;
    const apiRequest = sendRequest({
      host: HOST,
      port: this.options.api.port,
      agent: false,
      method,
      path,
      headers,
    });
    const [response] = await once(apiRequest.end(body, onSent), 'response');
    this.apiStatuses.push(response.statusCode);
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }
}
