import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';

type Props = {
  searchingLabel: string;
  /** The usual height of `children`, reserved until they have been laid out once. */
  estimatedHeight: number;
  /** Adds the shapes of a proposal's badge and button to the placeholder. */
  isProposal?: boolean;
  /** Undefined while the search runs. */
  children: ReactNode;
};

/** Keeps the height of its last content while a search runs, so that what is below it stays in place. */
export function SearchArea({ searchingLabel, estimatedHeight, isProposal, children }: Props): ReactElement {
  const { colors } = useTheme();
  const heightRef = useRef(estimatedHeight);

  if (children === undefined) {
    const fill = { backgroundColor: colors.border };
    return (
      <View key="searching" aria-busy style={[styles.area, styles.searching, { height: heightRef.current }]}>
        <Text variant="caption" color="secondaryText">
          {searchingLabel}
        </Text>
        <View style={[styles.bar, fill, { width: '85%' }]} />
        <View style={[styles.bar, fill, { width: '60%' }]} />
        {isProposal && (
          <View style={styles.outcome}>
            <View style={[styles.badge, fill]} />
            <View style={[styles.button, fill]} />
          </View>
        )}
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
  outcome: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: { width: 104, height: 24, borderRadius: radius.pill },
  button: { width: 104, height: MIN_TOUCH_SIZE, borderRadius: radius.control },
  bar: { height: spacing.md, borderRadius: radius.pill },
});
