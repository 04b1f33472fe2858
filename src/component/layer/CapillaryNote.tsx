import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import type { Material } from '../../api/material/types';
import { selectAssessment } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { RootState } from '../../api/store/types';
import { getCapillaryLayer } from '../../api/wall/assessment';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';

/** The material of the thickest capillary-active layer, if the result carries the note about one. */
function selectCapillaryMaterial(state: RootState): Material | undefined {
  const assessment = selectAssessment(state);
  if (!assessment?.result.notes.includes('capillaryActive')) {
    return undefined;
  }
  return getMaterial(selectCatalog(state), getCapillaryLayer(assessment).materialId);
}

/** Says below the verdict band that the method overstates the condensation of this wall. */
export function CapillaryNote(): ReactElement | null {
  const { t, language } = useLocalizer();
  const material = useAppSelector(selectCapillaryMaterial);
  return material ? (
    <Text variant="caption" color="secondaryText" style={styles.note}>
      {t('layer.band.capillaryActive', { material: getShortMaterialName(material, language) })}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
