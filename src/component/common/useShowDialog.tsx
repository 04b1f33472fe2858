import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Dialog, type DialogContent } from './Dialog';
import { useRequiredContext } from './useRequiredContext';

type ShowDialog = (content: DialogContent) => void;

const ShowDialogContext = createContext<ShowDialog | null>(null);
const IsDialogOpenContext = createContext(false);

/**
 * Wraps each route. iOS presents one modal at a time, and only from the topmost view controller, so a
 * route has one dialog whose content changes when a menu leads to a confirmation.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<DialogContent | null>(null);
  return (
    <ShowDialogContext value={setContent}>
      <IsDialogOpenContext value={content !== null}>{children}</IsDialogOpenContext>
      {content && <Dialog {...content} onClose={() => setContent(null)} />}
    </ShowDialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext, 'DialogProvider');
}

export function useIsDialogOpen(): boolean {
  return useContext(IsDialogOpenContext);
}
