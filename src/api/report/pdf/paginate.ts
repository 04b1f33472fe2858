import { type Block, stackBlocks } from './blocks';

/** Splits `blocks` into the runs that `keepWithNext` holds together. */
function groupBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  blocks.forEach((block, index) => {
    if (index > 0 && blocks[index - 1].keepWithNext) {
      groups[groups.length - 1].push(block);
    } else {
      groups.push([block]);
    }
  });
  return groups;
}

function getTotalHeight(blocks: Block[]): number {
  return blocks.reduce(
    (height, block, index) => height + block.height + (index === 0 ? 0 : block.spaceBefore ?? 0),
    0,
  );
}

/** Fills pages of `contentHeight` with `blocks`, and returns the content of each. */
export function paginateBlocks(blocks: Block[], contentHeight: number): Block[] {
  const pages: Block[][] = [[]];
  for (const group of groupBlocks(blocks)) {
    const page = pages[pages.length - 1];
    const continuesPage = !group[0].startsPage && getTotalHeight([...page, ...group]) <= contentHeight;
    if (page.length === 0 || continuesPage) {
      page.push(...group);
    } else {
      const { continuationHeader } = group[0];
      pages.push(continuationHeader ? [continuationHeader, ...group] : group);
    }
  }
  return pages.map(stackBlocks);
}
