import { yieldToEventLoop } from '../yieldToEventLoop';

/** Each chunk costs a timer and a repaint of the progress. Validating this many walls blocks for about 50 ms. */
const CHUNK_SIZE = 200;

/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** `items.map(mapItem)` that lets the interface repaint between chunks. */
export async function mapInChunks<Item, Mapped>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Mapped,
  onProgress?: ProgressListener,
): Promise<Mapped[]> {
  const mappedItems: Mapped[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % CHUNK_SIZE === 0) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
    }
    mappedItems.push(mapItem(items[index], index));
  }
  onProgress?.(1);
  return mappedItems;
}
