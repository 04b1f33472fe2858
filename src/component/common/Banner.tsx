import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsTextOnlyLayout } from './useIsTextOnlyLayout';

type Tone = 'info' | 'warning' | 'error';

const TONES: Record<Tone, { icon: IconComponent; color: ColorName; tint: ColorName }> = {
  info: { icon: Info, color: 'accent', tint: 'accentTint' },
  warning: { icon: CircleAlert, color: 'acceptable', tint: 'acceptableTint' },
  error: { icon: TriangleAlert, color: 'risk', tint: 'riskTint' },
};

type Props = {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconComponent;
  /** Small buttons, shown in a row below the message. */
  children?: ReactNode;
};

/** A message that stays in the flow of a screen. */
export function Banner({ tone, title, message, icon, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon: toneIcon, color, tint } = TONES[tone];
  const isTextOnlyLayout = useIsTextOnlyLayout();
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor: colors[tint] }]}>
      {!isTextOnlyLayout && <Icon icon={icon ?? toneIcon} color={color} />}
      <View style={styles.content}>
        {title !== undefined && <Text variant="heading">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
