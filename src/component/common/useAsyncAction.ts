import { useRef, useState } from 'react';

export type AsyncAction<Args extends unknown[]> = { isRunning: boolean; run(...args: Args): Promise<void> };

/** Runs `action` at most once at a time, so that a double tap has the effect of one tap. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError: (error: unknown) => void,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone lags by one render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, run };
}
