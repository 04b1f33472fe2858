import type { WallRepository } from '../storage/types';
import type { Wall } from '../wall/types';
import { yieldToEventLoop } from '../yieldToEventLoop';

const PAGE_SIZE = 50;

/**
 * Every readable wall, newest first. `onPage` receives the number of rows read so far.
 * Write pending edits first: a wall that is saved during the read moves to a page that was already read.
 */
export async function readAllWalls(
  repository: WallRepository,
  onPage?: (rowCount: number) => void,
): Promise<{ walls: Wall[]; unreadableCount: number }> {
  let page = await repository.listWalls({ limit: PAGE_SIZE, cursor: null });
  const walls = [...page.walls];
  let unreadableCount = page.unreadableCount;
  while (page.nextCursor) {
    onPage?.(walls.length + unreadableCount);
    await yieldToEventLoop();
    page = await repository.listWalls({ limit: PAGE_SIZE, cursor: page.nextCursor });
    walls.push(...page.walls);
    unreadableCount += page.unreadableCount;
  }
  return { walls, unreadableCount };
}
