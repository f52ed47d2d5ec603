import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Wraps a create request so that its body gets an `id`. A retry of the same content reuses the id, so a lost
 * response cannot cause a duplicate.
 */
export function useClientId<Content extends object, Result>(
  sendRequest: (body: Content & { id: string }) => Promise<Result>,
): (content: Content) => Promise<Result> {
  const attemptRef = useRef<{ content: Content; id: string } | null>(null);
  return async (content) => {
    const lastAttempt = attemptRef.current;
    const id = lastAttempt && isEqual(lastAttempt.content, content) ? lastAttempt.id : createUuid();
    attemptRef.current = { content, id };
    const result = await sendRequest({ ...content, id });
    attemptRef.current = null;
    return result;
  };
}
