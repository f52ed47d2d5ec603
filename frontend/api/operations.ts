import * as operations from './generated/sdk.gen';

type Operations = typeof operations;

/** A call of the generated client as plain data, which the write queue can store. */
export type ApiCall = {
  [Name in keyof Operations]: { operation: Name; options: Parameters<Operations[Name]>[0] };
}[keyof Operations];

/** The server applies at most one of the requests that have the same `idempotencyKey`. */
export async function sendApiCall(call: ApiCall, idempotencyKey: string): Promise<unknown> {
  // A new log entry's id is already its idempotency key, and the header would cost the server a second row.
  const headers = call.operation === 'createLogEntry' ? {} : { 'Idempotency-Key': idempotencyKey };
  // TypeScript cannot correlate `operation` with `options` across the union, but ApiCall guarantees it.
  const sendRequest = operations[call.operation] as (options: unknown) => Promise<{ data: unknown }>;
  return (await sendRequest({ ...call.options, headers })).data;
}
