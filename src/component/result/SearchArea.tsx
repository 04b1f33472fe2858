import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { radius, spacing, useTheme } from '../theme';

type Props = {
  searchingLabel: string;
  /** The usual height of `children`, reserved until they have been laid out once. */
  estimatedHeight: number;
  /** Undefined while the search runs. */
  children: ReactNode;
};

/** Keeps the height of its last content while a search runs, so that what is below it stays in place. */
export function SearchArea({ searchingLabel, estimatedHeight, children }: Props): ReactElement {
  const { colors } = useTheme();
  const heightRef = useRef(estimatedHeight);

  if (children === undefined) {
    return (
      <View key="searching" aria-busy style={[styles.area, styles.searching, { height: heightRef.current }]}>
        <Text variant="caption" color="secondaryText">
          {searchingLabel}
        </Text>
        <View style={[styles.bar, { width: '85%', backgroundColor: colors.background }]} />
        <View style={[styles.bar, { width: '60%', backgroundColor: colors.background }]} />
      </View>
    );
  }
  return (
    <View
      key="content"
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers reports a height of 0 in the browser.
        heightRef.current = layout.height || heightRef.current;
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: spacing.sm },
  searching: { overflow: 'hidden' },
  bar: { height: spacing.md, borderRadius: radius.pill },
});
