import { useState } from 'react';

/** Returns `value` as it was when `version` last changed. It keeps rows from moving as the member logs them. */
export function useSnapshot<Value>(value: Value, version: unknown): Value {
  const [snapshot, setSnapshot] = useState({ value, version });
  if (snapshot.version === version) return snapshot.value;
  setSnapshot({ value, version });
  return value;
}
