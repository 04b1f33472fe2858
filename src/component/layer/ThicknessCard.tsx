import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Material } from '../../api/material/types';
import { editLayer } from '../../api/store/editor';
import { THICKNESS_LIMITS_MM } from '../../api/wall/limits';
import { findAdjacentStop, listThicknessStops } from '../../api/wall/thicknessScale';
import type { Layer } from '../../api/wall/types';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { spacing } from '../theme';
import { ThicknessStepper } from './ThicknessStepper';
import { VerdictBand } from './VerdictBand';

/** EN ISO 6946 gives every thicker unventilated air layer the same resistance. */
const BEST_AIR_THICKNESS_MM = 25;

type Props = { layer: Layer; material: Material; isCounted: boolean };

/** The thickness of a solid or an air layer, with the verdict band if the layer is calculated. */
export function ThicknessCard({ layer, material, isCounted }: Props): ReactElement {
  const { t, formatQuantity, unitSystem } = useLocalizer();
  const dispatch = useAppDispatch();
  const stopsMm = useMemo(() => listThicknessStops(material.kind, unitSystem), [material.kind, unitSystem]);

  function changeThickness(thicknessMm: number, undoKey?: string): void {
    dispatch(editLayer(layer.id, { thicknessMm }, undoKey));
  }

  function stepThickness(direction: 1 | -1): void {
    changeThickness(findAdjacentStop(stopsMm, layer.thicknessMm, direction) ?? layer.thicknessMm);
  }

  const controlProps = {
    thicknessMm: layer.thicknessMm,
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
        isCounted && <VerdictBand {...controlProps} layerId={layer.id} material={material} />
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
