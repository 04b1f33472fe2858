import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comparison } from '../../api/report';
import { Text } from '../common/Text';

/** A compared wall's role above its name. */
export function WallHeading({ wall: { role, name } }: { wall: Comparison['walls'][number] }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="accent">
        {role}
      </Text>
      <Text variant="label" numberOfLines={3} android_hyphenationFrequency="normal">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
