import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectAssessment } from '../../api/store/editor';
import { EDITOR_PANE_WIDTH, MAX_PANES_WIDTH, radius, spacing, useIsWideLayout, useTheme } from '../theme';
import { Button } from './Button';
import { DismissArea } from './Dialog';
import { layoutStyles } from './layoutStyles';
import { PinnedBar } from './PinnedBar';
import { SaveErrorBanner } from './SaveErrorBanner';
import { Text } from './Text';
import { ToastOutlet } from './Toast';
import { useLocalizer } from './useLocalizer';
import { useAppSelector } from './useStore';
import { VerdictBadge } from './VerdictBadge';

const HEIGHT_FRACTION = 0.85;

/** The options of a route that renders a `Sheet`. A browser has no native sheet, so `Sheet` draws the frame. */
export const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'web'
    ? { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } }
    : {
        presentation: 'formSheet',
        sheetAllowedDetents: [HEIGHT_FRACTION],
        sheetCornerRadius: radius.sheet,
        sheetGrabberVisible: true,
      };

type Props = {
  title: string;
  /** Replaces the Done button that closes the sheet. */
  action?: { label: string; onPress(): void };
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a sheet that edits the open wall. */
export function Sheet({ title, action, footer, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const { label, onPress } = action ?? { label: t('common.done'), onPress: navigation.goBack };

  const content = (
    // Unflattened and with the header first, so that iOS does not stretch the scroll view over the sheet.
    <View
      collapsable={false}
      style={[layoutStyles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <PinnedBar style={styles.header}>
        <Text role="heading" variant="title" style={layoutStyles.fill}>
          {title}
        </Text>
        {isKeyboardVisible && <LiveVerdict />}
        <Button label={label} variant="plain" size="small" onPress={onPress} />
      </PinnedBar>
      <SaveErrorBanner />
      <View style={layoutStyles.fill}>
        {children}
        <ToastOutlet />
      </View>
      {footer}
    </View>
  );

  return Platform.OS === 'web' ? <DrawnSheetFrame title={title}>{content}</DrawnSheetFrame> : content;
}

/** Stands in the header while the keyboard covers the footer. */
function LiveVerdict(): ReactElement {
  const verdict = useAppSelector(state => selectAssessment(state)?.result.verdict);
  return <View>{verdict && <VerdictBadge verdict={verdict} />}</View>;
}

/** A bottom sheet or, in the wide layout, a side panel that leaves the live result in view. */
function DrawnSheetFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isWideLayout = useIsWideLayout();
  const marginLeft = Math.max(0, (useWindowDimensions().width - MAX_PANES_WIDTH) / 2);
  const panelRef = useRef<View>(null);

  useEffect(() => panelRef.current?.focus(), []);

  return (
    <View style={[styles.backdrop, !isWideLayout && { backgroundColor: colors.scrim }]}>
      <View
        ref={panelRef}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        style={[
          styles.panel,
          isWideLayout ? styles.sidePanel : styles.bottomPanel,
          { backgroundColor: colors.background, marginLeft },
        ]}
      >
        {children}
      </View>
      <DismissArea onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: { zIndex: 1, overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid' },
  bottomPanel: {
    height: `${HEIGHT_FRACTION * 100}%`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  sidePanel: { height: '100%', width: EDITOR_PANE_WIDTH, boxShadow: '0 0 48px rgba(0, 0, 0, 0.3)' },
});
