import { useState } from 'react';

/** Returns what `value` was before its latest change, or `value` itself until it changes. */
export function usePreviousValue<Value>(value: Value): Value {
  const [history, setHistory] = useState({ previous: value, current: value });
  if (!Object.is(value, history.current)) {
    setHistory({ previous: history.current, current: value });
  }
  return history.previous;
}
