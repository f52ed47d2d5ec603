import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { type ApiProcess, HOST } from './apiProcess';

export type Fault =
  | 'dropRequest'
  | 'dropResponse'
  | 'replaceResponseWith500'
  | 'restartAppBeforeCommit'
  | 'restartAppAfterCommit'
  | 'killApiDuringRequest'
  | 'killApiAfterCommit';

type ApiResponse = { status: number; headers?: IncomingMessage['headers']; body: Buffer | string };
type Options = { api: ApiProcess; restartApp: () => Promise<unknown>; getNextFault: () => Fault | undefined };

/** Forwards the app's requests to the API, and injects the faults that `getNextFault` names. */
export class FaultProxy {
  readonly injectedFaults: Fault[] = [];
  /** The status of each response that the API itself sent, in order. */
  readonly apiStatuses: number[] = [];

  private readonly server = createServer(async (request, response) => {
    const result = await this.handleRequest(request);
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
  private async handleRequest(request: IncomingMessage): Promise<ApiResponse | null> {
    const { api, restartApp, getNextFault } = this.options;
    const fault = getNextFault();
    if (!fault) return this.forwardRequest(request);
    this.injectedFaults.push(fault);
    switch (fault) {
      case 'dropRequest':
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

  private async forwardRequest(request: IncomingMessage, onSent?: () => void): Promise<ApiResponse> {
    const { method, url: path, headers } = request;
    const body = await buffer(request);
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
