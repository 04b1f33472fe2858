import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { undoEdit } from '../api/store/editor';
import { DelayedStoreProvider } from '../component/common/DelayedStoreProvider';
import { layoutStyles } from '../component/common/layoutStyles';
import { useShortcut } from '../component/common/useShortcut';
import { DialogProvider } from '../component/common/useShowDialog';
import { useAppDispatch } from '../component/common/useStore';
import type { RootStackParamList } from './routes';

/** The routes that change the open wall live. */
const UNDO_ROUTES: (keyof RootStackParamList)[] = ['Editor', 'Layer', 'Room', 'Climate', 'Result'];

/** What every route has: its view of the store, its dialog, its keyboard shortcuts and, in a browser, its landmark. */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  // The editor's result pane stays in view beside a sheet, so that screen delays only its other pane.
  const content =
    useRoute().name === 'Editor' ? children : <DelayedStoreProvider>{children}</DelayedStoreProvider>;
  return (
    <DialogProvider>
      <RouteShortcuts />
      {Platform.OS === 'web' ? <RouteLandmark>{content}</RouteLandmark> : content}
    </DialogProvider>
  );
}

function RouteShortcuts(): null {
  const navigation = useNavigation();
  const route = useRoute();
  const dispatch = useAppDispatch();

  useShortcut('escape', () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  });
  useShortcut('undo', () => {
    if (UNDO_ROUTES.some(name => name === route.name)) {
      dispatch(undoEdit());
    }
  });

  return null;
}

/** Keeps the keyboard focus out of a route that lies below a sheet. desktop/manageFocus.ts observes it. */
function RouteLandmark({ children }: { children: ReactNode }): ReactElement {
  // React Native's TypeScript definitions do not list `inert`, so it is spread.
  const inertProps = { inert: !useIsFocused() };
  return (
    <View role="main" {...inertProps} style={layoutStyles.fill}>
      {children}
    </View>
  );
}
