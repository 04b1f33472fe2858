import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { type ColorName, MAX_PINNED_FONT_SCALE, useTheme } from '../theme';

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; color?: ColorName; size?: number };

/** A decorative icon: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'accent', size = 20 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * Math.min(PixelRatio.getFontScale(), MAX_PINNED_FONT_SCALE)} />
    </View>
  );
}
