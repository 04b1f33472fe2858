import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Icon, type IconComponent } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { type ColorName, radius, spacing, useTheme } from '../theme';

type Props = {
  icon: IconComponent;
  color: ColorName;
  tint: ColorName;
  title: string;
  description: string;
  children: ReactNode;
};

/** A card that explains one task above its controls. */
export function TaskCard({ icon, color, tint, title, description, children }: Props): ReactElement {
  const { colors } = useTheme();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  return (
    <Card>
      <View style={styles.heading}>
        {!isTextOnlyLayout && (
          <View style={[styles.iconTile, { backgroundColor: colors[tint] }]}>
            <Icon icon={icon} color={color} size={24} />
          </View>
        )}
        <Text role="heading" variant="title" style={layoutStyles.fill}>
          {title}
        </Text>
      </View>
      <Text color="secondaryText">{description}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: 10, borderRadius: radius.control },
});
