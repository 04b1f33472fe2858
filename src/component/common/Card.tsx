import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

type RowGroupProps = {
  title?: string;
  /** The spoken name of a radio group without a title. */
  label?: string;
  role?: 'radiogroup';
  children: ReactNode;
};

/** A card of rows with a divider between each two. */
export function RowGroup({ title, label = title, role, children }: RowGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card role={role} aria-label={role && label} style={styles.rowGroup}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  rowGroup: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
  title: { marginTop: spacing.md, marginBottom: spacing.sm, marginHorizontal: spacing.xs },
});
