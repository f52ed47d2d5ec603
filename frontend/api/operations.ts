import * as operations from './generated/sdk.gen';

type Operations = typeof operations;

/** A call of the generated client as plain data, which the write queue can store. */
export type ApiCall = {
  [Name in keyof Operations]: { operation: Name; options: Parameters<Operations[Name]>[0] };
}[keyof Operations];

export async function sendApiCall(call: ApiCall): Promise<unknown> {
  // TypeScript cannot correlate `operation` with `options` across the union, but ApiCall guarantees it.
  const sendRequest = operations[call.operation] as (options: unknown) => Promise<{ data: unknown }>;
  return (await sendRequest(call.options)).data;
}
