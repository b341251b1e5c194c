import { useRef, useState } from 'react';

import type { Failure } from '@core/failure';
import { createFailure, type Result } from '@core/result';

/** Tracks one operation at a time. A second call while one runs, as from a double tap, fails with `cancelled`. */
export function useAsyncAction() {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunningRef = useRef(false);

  async function runAction<T>(operation: () => Promise<Result<T>>): Promise<Result<T>> {
    if (isRunningRef.current) return createFailure('cancelled');
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      const result = await operation();
      if (!result.ok) setFailure(result.failure);
      return result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, failure };
}
