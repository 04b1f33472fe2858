import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, useIsWideLayout, useTheme } from '../theme';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { PinnedBar } from './PinnedBar';
import { ActionRow } from './Row';
import { Text } from './Text';
import { useIsTextOnlyLayout } from './useIsTextOnlyLayout';
import { useLocalizer } from './useLocalizer';

type DialogAction = { label: string; onPress(): void; isDestructive?: boolean };

export type DialogContent = {
  title: string;
  message?: string;
  /** Buttons. With none and no `menuItems`, the dialog only informs. */
  actions?: DialogAction[];
  /** Rows with icons. On a phone a menu sits at the bottom, within reach of the thumb. */
  menuItems?: (DialogAction & { icon: IconComponent; description?: string; isDisabled?: boolean })[];
  /** Defaults to "Cancel", or to "OK" when the dialog only informs. */
  dismissLabel?: string;
};

type Props = DialogContent & { onClose(): void };

export function Dialog({ title, message, actions, menuItems, dismissLabel, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();

  useEffect(() => Keyboard.dismiss(), []);

  function runAction(action: DialogAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom + spacing.sm,
          },
          menuItems && !isWideLayout && styles.bottomAligned,
        ]}
      >
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <ScrollView
            // A dialog that replaces a scrolled menu starts at its top.
            key={title}
            bounces={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {/* In a browser the title takes the first focus, so that Enter confirms nothing by accident. */}
            <View tabIndex={-1}>
              <Text role="heading" variant={menuItems || isTextOnlyLayout ? 'heading' : 'title'}>
                {title}
              </Text>
            </View>
            {message !== undefined && <Text color="secondaryText">{message}</Text>}
            <View>
              {menuItems?.map(item => (
                <ActionRow
                  key={item.label}
                  title={item.label}
                  description={item.description}
                  icon={item.icon}
                  titleColor={item.isDestructive ? 'risk' : undefined}
                  hasChevron={false}
                  isDisabled={item.isDisabled}
                  onPress={() => runAction(item)}
                />
              ))}
            </View>
          </ScrollView>
          <PinnedBar style={styles.buttons}>
            {actions?.map(action => (
              <Button
                key={action.label}
                label={action.label}
                variant={action.isDestructive ? 'destructive' : 'primary'}
                onPress={() => runAction(action)}
              />
            ))}
            <Button
              label={dismissLabel ?? t(actions || menuItems ? 'common.cancel' : 'common.ok')}
              variant="secondary"
              onPress={onClose}
            />
          </PinnedBar>
        </View>
        <DismissArea onPress={onClose} />
      </View>
    </Modal>
  );
}

/** Closes a dialog or sheet on a tap outside it. Its parent's other children need a `zIndex`. */
export function DismissArea({ onPress }: { onPress(): void }): ReactElement {
  return (
    // A Pressable is focusable in a browser, where a dialog's focus trap would stop on it.
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => {
        // A browser follows a tap with a click, which would land on the uncovered screen.
        event.preventDefault();
        onPress();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  bottomAligned: { justifyContent: 'flex-end' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, paddingTop: 20, paddingHorizontal: 20 },
  buttons: { gap: spacing.sm, padding: 20, paddingTop: spacing.sm },
});
