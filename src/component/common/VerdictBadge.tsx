import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../api/calculation';
import { type ColorName, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useLocalizer } from './useLocalizer';

type VerdictAppearance = { icon: IconComponent; color: ColorName; tint: ColorName; fill: ColorName };

export const VERDICT_APPEARANCES: Record<Verdict, VerdictAppearance> = {
  Safe: { icon: CircleCheck, color: 'safe', tint: 'safeTint', fill: 'safeFill' },
  Acceptable: { icon: CircleAlert, color: 'acceptable', tint: 'acceptableTint', fill: 'acceptableFill' },
  AtRisk: { icon: TriangleAlert, color: 'risk', tint: 'riskTint', fill: 'riskFill' },
};

export const VerdictBadge = memo(function VerdictBadgeView({ verdict }: { verdict: Verdict }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { icon, color, tint } = VERDICT_APPEARANCES[verdict];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={color} size={14} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {t(`verdict.name.${verdict}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
