/** Resolves in a later task, so that the interface can repaint and handle input in between. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
