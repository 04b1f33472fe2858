import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openWall } from '../../api/store/editor';
import type { Wall } from '../../api/wall/types';
import { Touchable } from '../common/Touchable';
import { useAppDispatch } from '../common/useStore';
import { radius, spacing, useTheme } from '../theme';
import { useWallSummary, WallCardContent } from './WallCardContent';

export const WallCard = memo(function WallCardView({ wall }: { wall: Wall }): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const summary = useWallSummary(wall);
  return (
    <Touchable
      label={summary.label}
      onPress={() => {
        dispatch(openWall(wall));
        navigation.navigate('Editor');
      }}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <WallCardContent summary={summary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, marginBottom: spacing.md, borderRadius: radius.card, borderWidth: 1 },
});
