import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { RowGroup } from '../common/Card';
import { ActionRow } from '../common/Row';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

export function LayerList(): ReactElement {
  const navigation = useNavigation();
  const { t, language, formatQuantity } = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  const { layers } = useAppSelector(selectEditedWall);
  return (
    <RowGroup>
      {layers.map((layer, index) => (
        <ActionRow
          key={layer.id}
          title={t('editor.layer.label', {
            number: index + 1,
            name: getShortMaterialName(getMaterial(catalog, layer.materialId), language),
          })}
          value={formatQuantity('thickness', layer.thicknessMm)}
          onPress={() => navigation.navigate('Layer', { layerId: layer.id })}
        />
      ))}
    </RowGroup>
  );
}
