import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Material } from '../../api/material/types';
import { editLayer } from '../../api/store/editor';
import { THICKNESS_LIMITS_MM } from '../../api/wall/limits';
import { findAdjacentStop, listThicknessStops } from '../../api/wall/thicknessScale';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { spacing } from '../theme';
import { ThicknessStepper } from './ThicknessStepper';
import { useLayer } from './useLayer';
import { VerdictBand } from './VerdictBand';

/** EN ISO 6946 gives every thicker unventilated air layer the same resistance. */
const BEST_AIR_THICKNESS_MM = 25;

type Props = { layerId: string; material: Material; isCounted: boolean };

/** The thickness of a solid or an air layer, with the verdict band if the layer is calculated. */
export function ThicknessCard({ layerId, material, isCounted }: Props): ReactElement {
  const { t, formatQuantity, unitSystem } = useLocalizer();
  const dispatch = useAppDispatch();
  const { thicknessMm } = useLayer(layerId);
  const stopsMm = useMemo(() => listThicknessStops(material.kind, unitSystem), [material.kind, unitSystem]);
  // The last thickness between two stops, such as 7/16 in, counts as a stop, so that a step can be reversed.
  const extraStopsRef = useRef<number[]>([]);

  function changeThickness(newThicknessMm: number, undoKey?: string): void {
    dispatch(editLayer(layerId, { thicknessMm: newThicknessMm }, undoKey));
  }

  function stepThickness(direction: 1 | -1): void {
    if (!stopsMm.includes(thicknessMm)) {
      extraStopsRef.current = [thicknessMm];
    }
    const allStopsMm = [...stopsMm, ...extraStopsRef.current].sort((first, second) => first - second);
    changeThickness(findAdjacentStop(allStopsMm, thicknessMm, direction) ?? thicknessMm);
  }

  const controlProps = {
    thicknessMm,
    stopsMm,
    onChange: changeThickness,
    onStep: stepThickness,
  };

  return (
    <Card style={styles.card}>
      <ThicknessStepper {...controlProps} range={THICKNESS_LIMITS_MM[material.kind]} />
      {material.kind === 'ventilatedAir' ? (
        <Text variant="caption" color="secondaryText">
          {t('layer.thickness.ventilatedHint')}
        </Text>
      ) : (
        isCounted && <VerdictBand {...controlProps} layerId={layerId} material={material} />
      )}
      {material.kind === 'air' && (
        <Text variant="caption" color="secondaryText">
          {t('layer.thickness.airHint', { thickness: formatQuantity('thickness', BEST_AIR_THICKNESS_MM, 0) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
