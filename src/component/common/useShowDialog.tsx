import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { Dialog, type DialogContent } from './Dialog';
import { useRequiredContext } from './useRequiredContext';
import { useShortcut } from './useShortcut';

type ShowDialog = (content: DialogContent) => void;

const ShowDialogContext = createContext<ShowDialog | null>(null);

/**
 * Wraps each route. iOS presents one modal at a time, and only from the topmost view controller, so a
 * route has one dialog whose content changes when a menu leads to a confirmation.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [content, setContent] = useState<DialogContent | null>(null);

  useShortcut('escape', () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  });

  return (
    <ShowDialogContext value={setContent}>
      {children}
      {content && <Dialog {...content} onClose={() => setContent(null)} />}
    </ShowDialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext, 'DialogProvider');
}
