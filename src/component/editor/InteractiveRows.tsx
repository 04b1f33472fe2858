import {
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  useContext,
  useEffect,
  useState,
} from 'react';

const InteractiveRowCountContext = createContext(Infinity);

type Props = { rowCount: number; children: ReactNode };

/**
 * A row's gestures are slow to mount, so a list first shows its rows without them. This makes one more row
 * interactive in each frame, and from then on every row.
 */
export function InteractiveRowsProvider({ rowCount, children }: Props): ReactElement {
  const [interactiveRowCount, setInteractiveRowCount] = useState(0);
  const nextCount = interactiveRowCount < rowCount ? interactiveRowCount + 1 : Infinity;

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setInteractiveRowCount(nextCount)));
    return () => cancelAnimationFrame(frameId);
  }, [nextCount]);

  return <InteractiveRowCountContext value={interactiveRowCount}>{children}</InteractiveRowCountContext>;
}

export function useIsRowInteractive(rowIndex: number): boolean {
  return rowIndex < useContext(InteractiveRowCountContext);
}
