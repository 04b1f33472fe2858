import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { PinnedBar } from './PinnedBar';
import { queueAnnouncement } from './queueAnnouncement';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRequiredContext } from './useRequiredContext';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

type Toast = { message: string; action?: { label: string; onPress(): void } };
type ShowToast = Dispatch<SetStateAction<Toast | null>>;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the toast above the navigator, so that it outlasts the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    queueAnnouncement(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns the function that shows a toast, or hides it when given null. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

/** Draws the toast at the bottom of its parent, while the screen is focused. */
export function ToastOutlet({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const toast = useContext(ToastContext);
  const isFocused = useIsFocused();
  return (
    // A browser's screen reader announces changes only in a status region that was already mounted.
    <View role="status" style={[styles.outlet, { bottom: bottomInset + spacing.md }]}>
      {toast && isFocused && <ToastView {...toast} />}
    </View>
  );
}

function ToastView({ message, action }: Toast): ReactElement {
  const { colors } = useTheme();
  const showToast = useShowToast();
  return (
    <PinnedBar style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        >
          <Text variant="heading" color="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    maxWidth: '60%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
  },
});
