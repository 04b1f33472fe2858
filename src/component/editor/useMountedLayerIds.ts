import { useEffect, useMemo, useState } from 'react';

/** A row is slow to mount, because of its gestures. */
const ROWS_PER_BATCH = 2;
/** Sortable shows new rows once it has measured all of them, so the next batch has to wait for that. */
const FRAMES_PER_BATCH = 3;

/** The part of `layerIds` to mount. It starts empty, grows in batches, and then stays complete. */
export function useMountedLayerIds(layerIds: string[]): string[] {
  const [frameCount, setFrameCount] = useState(0);
  const rowLimit = ROWS_PER_BATCH * Math.ceil(frameCount / FRAMES_PER_BATCH);
  const nextFrameCount = rowLimit < layerIds.length ? frameCount + 1 : Infinity;

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setFrameCount(nextFrameCount));
    return () => cancelAnimationFrame(frameId);
  }, [nextFrameCount]);

  return useMemo(() => layerIds.slice(0, rowLimit), [layerIds, rowLimit]);
}
