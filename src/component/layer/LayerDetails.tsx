import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { getMaterial } from '../../api/material/catalog';
import { selectCatalog } from '../../api/store/materials';
import { canHaveFraming } from '../../api/wall/framing';
import { hasOverrides } from '../../api/wall/layerFigures';
import type { Layer } from '../../api/wall/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { DisclosureRow } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { SHEET_CONTENT_PROPS } from './androidSheetScrolling';
import { SheetFiguresCard, SolidOverrides } from './FigureOverrides';
import { FramingSection } from './FramingSection';
import { LayerMaterialCard } from './LayerMaterialCard';
import { SaveMaterialSection } from './SaveMaterialSection';
import { ThicknessCard } from './ThicknessCard';

type Props = { layer: Layer; isCounted: boolean; onChangeMaterial(): void; onDelete(): void };

/** The controls that apply to the kind of the layer's material. */
export function LayerDetails({ layer, isCounted, onChangeMaterial, onDelete }: Props): ReactElement {
  const { t } = useLocalizer();
  const material = useAppSelector(state => getMaterial(selectCatalog(state), layer.materialId));

  return (
    <ScrollContent {...SHEET_CONTENT_PROPS}>
      <LayerMaterialCard layer={layer} material={material} onPress={onChangeMaterial} />
      {!isCounted && <Banner tone="info" message={t('layer.notCounted')} />}
      {material.kind === 'sheet' ? (
        <SheetFiguresCard layer={layer} material={material} />
      ) : (
        <ThicknessCard key={material.id} layer={layer} material={material} isCounted={isCounted} />
      )}
      {material.kind !== 'ventilatedAir' && (
        <RowGroup>
          {canHaveFraming(material) && <FramingSection layer={layer} />}
          {material.kind === 'solid' && (
            <DisclosureRow title={t('layer.figures.title')} isInitiallyExpanded={hasOverrides(layer)}>
              <SolidOverrides layer={layer} material={material} />
            </DisclosureRow>
          )}
          {material.kind !== 'air' && <SaveMaterialSection layer={layer} material={material} />}
        </RowGroup>
      )}
      <Button label={t('layer.delete')} icon={Trash} variant="destructive" onPress={onDelete} />
    </ScrollContent>
  );
}
