import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { spacing } from '../theme';

/** One item of a list of short statements. */
export function IconLine({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} color="secondaryText" size={16} />
      </View>
      <Text variant="caption" style={layoutStyles.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 1 },
});
