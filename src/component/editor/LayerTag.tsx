import Droplet from 'lucide-react-native/icons/droplet';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { type ColorName, MAX_PINNED_FONT_SCALE, radius, spacing, useTheme } from '../theme';

export type LayerTagKind = 'addedByFix' | 'notCounted' | 'wetCore';

const APPEARANCES: Record<LayerTagKind, { icon: IconComponent; color: ColorName; background: ColorName }> = {
  addedByFix: { icon: Wrench, color: 'accent', background: 'accentTint' },
  notCounted: { icon: EyeOff, color: 'secondaryText', background: 'background' },
  wetCore: { icon: Droplet, color: 'onWater', background: 'water' },
};

export function LayerTag({ kind }: { kind: LayerTagKind }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const { icon, color, background } = APPEARANCES[kind];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={color} size={12} />
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.label}
      >
        {t(`editor.layer.${kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingVertical: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
