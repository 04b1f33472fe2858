import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { layoutStyles } from './layoutStyles';
import { SaveErrorBanner } from './SaveErrorBanner';
import { ToastOutlet } from './Toast';

type Props = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** The frame of a full screen: safe areas, header, footer, the save error and the toast. */
export function Screen({ header, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layoutStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <SaveErrorBanner />
      <View style={layoutStyles.fill}>
        {children}
        <ToastOutlet bottomInset={footer ? 0 : insets.bottom} />
      </View>
      {footer}
    </View>
  );
}
