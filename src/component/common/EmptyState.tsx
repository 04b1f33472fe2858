import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  icon?: IconComponent;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** The next step, usually a button. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, illustration, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.accentTint }]}>
          <Icon icon={icon} size={28} />
        </View>
      )}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  iconCircle: { padding: 18, marginBottom: spacing.sm, borderRadius: radius.pill },
  text: { maxWidth: 360, textAlign: 'center' },
  actions: { minWidth: 200, marginTop: spacing.md, gap: spacing.sm },
});
