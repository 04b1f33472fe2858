import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/** Longer than the time between two keystrokes, shorter than the time to start a back swipe. */
const COVERED_UPDATE_DELAY_MS = 500;

/**
 * While another route covers this one, notifies `children` of store changes only once these have paused.
 * That spares hidden views the work of following each edit, and updates them before a swipe reveals them.
 */
export function DelayedStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const navigation = useNavigation();

  const delayedStore = useMemo(() => {
    function subscribe(notify: () => void): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      const unsubscribeFromStore = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation.isFocused()) {
          notify();
        } else {
          timer = setTimeout(notify, COVERED_UPDATE_DELAY_MS);
        }
      });
      return () => {
        clearTimeout(timer);
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={delayedStore}>{children}</Provider>;
}
