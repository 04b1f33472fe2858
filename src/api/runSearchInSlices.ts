import type { Search } from './calculation';
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 6;

/**
 * Runs `search` in short time slices, so that it never delays typing or dragging. The first slice runs
 * after the call returns. Rejects when `search` throws, or before the next slice once `signal` is aborted.
 */
export async function runSearchInSlices<Value>(search: Search<Value>, signal?: AbortSignal): Promise<Value> {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new Error('The search was aborted');
    }
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = search.next();
    while (!step.done && Date.now() < deadline) {
      step = search.next();
    }
    if (step.done) {
      return step.value;
    }
  }
}
