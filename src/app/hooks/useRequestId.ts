import { useRef } from 'react';

import { createId } from '../../entities/ids';

/**
 * Returns a function that gives the same id for as long as `input` stays the same. The server answers a known id with
 * its earlier result, so a retry creates nothing twice, and an edit after a failed attempt is not dropped.
 */
export function useRequestId(): (input: object) => string {
  const lastAttempt = useRef({ serializedInput: '', id: '' });

  return (input) => {
    const serializedInput = JSON.stringify(input);
    if (serializedInput !== lastAttempt.current.serializedInput)
      lastAttempt.current = { serializedInput, id: createId() };
    return lastAttempt.current.id;
  };
}
