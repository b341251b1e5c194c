import { useEffect, useState } from 'react';

import type { Result } from '@core/result';

/** Runs the memoized `fetchValue` on mount and whenever it changes. `result` is null while it is running. */
export function useQuery<T>(fetchValue: () => Promise<Result<T>>) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ fetchValue: unknown; attemptCount: number; result: Result<T> }>();

  useEffect(() => {
    let isCurrent = true;
    void fetchValue().then((result) => isCurrent && setResponse({ fetchValue, attemptCount, result }));
    return () => {
      isCurrent = false;
    };
  }, [fetchValue, attemptCount]);

  const hasCurrentResponse = response?.fetchValue === fetchValue && response.attemptCount === attemptCount;
  return { result: hasCurrentResponse ? response.result : null, retryQuery: () => setAttemptCount(attemptCount + 1) };
}
