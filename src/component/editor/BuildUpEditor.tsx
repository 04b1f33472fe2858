import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { MAX_LAYER_COUNT, type WallKind } from '../../api/calculation';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { selectCanAddLayer } from '../../api/store/layerList';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { ScrollFrame } from '../common/ScrollFrame';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { AirConditions } from './AirConditions';
import { ConditionChips } from './ConditionChips';
import { LayerList } from './LayerList';
import { LocationPrompt } from './LocationPrompt';

const WALL_KINDS: WallKind[] = ['wall', 'roof'];

/** The editor's scrolling content. */
export function BuildUpEditor(): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const wallId = useAppSelector(state => selectEditedWall(state).id);
  return (
    <ScrollFrame>
      {scrollProps => (
        <Animated.ScrollView ref={scrollViewRef} {...scrollProps}>
          <View style={styles.content}>
            <ConditionChips />
            <LocationPrompt />
            <View style={styles.buildUp}>
              <AirConditions side="inside" />
              <LayerList key={wallId} scrollViewRef={scrollViewRef} />
              <AirConditions side="outside" />
            </View>
            <AddLayerButton />
            <WallKindControl />
          </View>
        </Animated.ScrollView>
      )}
    </ScrollFrame>
  );
}

function AddLayerButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const canAddLayer = useAppSelector(selectCanAddLayer);
  const isEmpty = useAppSelector(state => selectEditedWall(state).layers.length === 0);
  return (
    <>
      <Button
        label={t('editor.addLayer')}
        icon={Plus}
        variant={isEmpty ? 'primary' : 'secondary'}
        isDisabled={!canAddLayer}
        onPress={() => navigation.navigate('Layer', {})}
      />
      {!canAddLayer && (
        <Text variant="caption" color="secondaryText" style={styles.limit}>
          {t('editor.layerLimit', { max: MAX_LAYER_COUNT })}
        </Text>
      )}
    </>
  );
}

function WallKindControl(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const currentKind = useAppSelector(state => selectEditedWall(state).kind);
  return (
    <View style={layoutStyles.wrappingRow}>
      <Text aria-hidden variant="label" color="secondaryText" style={styles.kindLabel}>
        {t('editor.kind')}
      </Text>
      <View style={styles.kindControl}>
        <SegmentedControl
          label={t('editor.kind')}
          options={WALL_KINDS.map(kind => ({ value: kind, label: t(`catalog.kind.${kind}`) }))}
          value={currentKind}
          onChange={kind => dispatch(editWall({ kind }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  buildUp: { gap: 6, marginTop: spacing.xs },
  kindLabel: { flexGrow: 1 },
  kindControl: { flexGrow: 1, minWidth: '50%' },
  limit: { textAlign: 'center' },
});
