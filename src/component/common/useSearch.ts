import { useEffect, useState } from 'react';
import type { Search } from '../../api/calculation';

const TIME_SLICE_MS = 6;

type SearchFactory<Value> = () => Search<Value>;

/**
 * Runs a search in short time slices, so that it never delays typing or dragging. Returns undefined
 * until the search for the current `createSearch` has finished; memoise that function on its inputs.
 */
export function useSearch<Value>(createSearch: SearchFactory<Value> | null): Value | undefined {
  const [finished, setFinished] = useState<{ createSearch: SearchFactory<Value>; value: Value }>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (createSearch === null) {
      return undefined;
    }
    const search = createSearch();
    const runTimeSlice = (): void => {
      const deadline = Date.now() + TIME_SLICE_MS;
      try {
        let step = search.next();
        while (!step.done && Date.now() < deadline) {
          step = search.next();
        }
        if (step.done) {
          setFinished({ createSearch, value: step.value });
        } else {
          timer = setTimeout(runTimeSlice, 0);
        }
      } catch (error) {
        setFailure({ error });
      }
    };
    let timer = setTimeout(runTimeSlice, 0);
    return () => clearTimeout(timer);
  }, [createSearch]);

  // An error thrown in a timer would end a release build; thrown here, it reaches the error boundary.
  if (failure) {
    throw failure.error;
  }
  return finished?.createSearch === createSearch ? finished.value : undefined;
}
