import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type ColorName, MAX_PINNED_FONT_SCALE, useTheme } from '../theme';

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; color?: ColorName; size?: number };

/** A decorative icon: the control or text beside it carries the meaning. */
export const Icon = memo(function IconView({
  icon: Glyph,
  color = 'accent',
  size = 20,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * Math.min(fontScale, MAX_PINNED_FONT_SCALE)} />
    </View>
  );
});
