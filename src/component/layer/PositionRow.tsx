import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { selectCatalog } from '../../api/store/materials';
import { isPositionCounted } from '../../api/wall/materialChoice';
import type { Layer } from '../../api/wall/types';
import { ActionRow } from '../common/Row';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppSelector } from '../common/useStore';

type Props = { layers: Layer[]; layerIndex: number; onChange(layerIndex: number): void };

/** Shows where a new layer goes, and opens the list of all positions. */
export function PositionRow({ layers, layerIndex, onChange }: Props): ReactElement {
  const { t, language, formatList } = useLocalizer();
  const showDialog = useShowDialog();
  const catalog = useAppSelector(selectCatalog);

  function getPositionName(index: number): string {
    if (index === 0 || index === layers.length) {
      return t(index === 0 ? 'layer.position.inside' : 'layer.position.outside');
    }
    return t('layer.position.between', { inner: index, outer: index + 1 });
  }

  function describePosition(index: number): string {
    if (!isPositionCounted(layers, index, catalog)) {
      return t('layer.notCounted');
    }
    const names = layers
      .slice(Math.max(0, index - 1), index + 1)
      .map(({ materialId }) => getShortMaterialName(getMaterial(catalog, materialId), language));
    return t('layer.position.nextTo', { material: formatList(names) });
  }

  function showPositions(): void {
    showDialog({
      title: t('layer.position.question'),
      menuItems: Array.from({ length: layers.length + 1 }, (_, index) => ({
        label: getPositionName(index),
        description: describePosition(index),
        icon: index === layerIndex ? CircleCheck : Circle,
        onPress: () => onChange(index),
      })),
    });
  }

  return (
    <ActionRow
      icon={Layers}
      title={`${t('layer.position.title')}: ${getPositionName(layerIndex)}`}
      titleColor="accent"
      description={isPositionCounted(layers, layerIndex, catalog) ? undefined : t('layer.notCounted')}
      onPress={showPositions}
    />
  );
}
