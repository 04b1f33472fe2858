import { useEffect, useState } from 'react';
import type { Search } from '../../api/calculation';
import { runSearchInSlices } from '../../api/runSearchInSlices';

type SearchFactory<Value> = () => Search<Value>;

/**
 * The value of `runSearchInSlices`, or undefined until the search for the current `createSearch` has
 * finished. Memoise that function on its inputs.
 */
export function useSearch<Value>(createSearch: SearchFactory<Value> | null): Value | undefined {
  const [finished, setFinished] = useState<{ createSearch: SearchFactory<Value>; value: Value }>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (createSearch === null) {
      return undefined;
    }
    const controller = new AbortController();
    runSearchInSlices(createSearch(), controller.signal).then(
      value => setFinished({ createSearch, value }),
      error => {
        if (!controller.signal.aborted) {
          setFailure({ error });
        }
      },
    );
    return () => controller.abort();
  }, [createSearch]);

  // Only an error that is thrown during rendering reaches the error boundary.
  if (failure) {
    throw failure.error;
  }
  return finished?.createSearch === createSearch ? finished.value : undefined;
}
