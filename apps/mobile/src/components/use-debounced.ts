import { startTransition, useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** The value, once it has stayed the same for a moment. */
export function useDebounced<Value>(value: Value, ms = TYPING_PAUSE_MS): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
