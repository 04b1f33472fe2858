import type { ReactElement } from 'react';
import { getMaterial, getShortMaterialName } from '../../api/material/catalog';
import { selectCatalog } from '../../api/store/materials';
import { canHaveFraming } from '../../api/wall/framing';
import { hasOverrides } from '../../api/wall/layerFigures';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/Card';
import { DeferredContent } from '../common/DeferredContent';
import { DisclosureRow } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { SHEET_CONTENT_PROPS } from './androidSheetScrolling';
import { SheetFiguresCard, SolidOverrides } from './FigureOverrides';
import { FramingSection } from './FramingSection';
import { LayerMaterialCard } from './LayerMaterialCard';
import { SaveMaterialSection } from './SaveMaterialSection';
import { TextButtonRow } from './TextButtonRow';
import { ThicknessCard } from './ThicknessCard';
import { useLayerWithoutThickness } from './useLayer';

type Props = {
  layerId: string;
  isCounted: boolean;
  onChangeMaterial(): void;
  onDelete(materialName: string): void;
};

/** The controls that apply to the kind of the layer's material. */
export function LayerDetails({ layerId, isCounted, onChangeMaterial, onDelete }: Props): ReactElement {
  const { t, language } = useLocalizer();
  const layer = useLayerWithoutThickness(layerId);
  const material = useAppSelector(state => getMaterial(selectCatalog(state), layer.materialId));

  return (
    <ScrollContent {...SHEET_CONTENT_PROPS}>
      <DeferredContent>
        <LayerMaterialCard layer={layer} material={material} onPress={onChangeMaterial} />
        {!isCounted && <Banner tone="info" message={t('layer.notCounted')} />}
        {material.kind === 'sheet' ? (
          <SheetFiguresCard layerId={layerId} material={material} />
        ) : (
          <ThicknessCard key={material.id} layerId={layerId} material={material} isCounted={isCounted} />
        )}
        <RowGroup>
          {canHaveFraming(material) && <FramingSection layer={layer} />}
          {material.kind === 'solid' && (
            <DisclosureRow title={t('layer.figures.title')} isInitiallyExpanded={hasOverrides(layer)}>
              <SolidOverrides layerId={layerId} material={material} />
            </DisclosureRow>
          )}
          {(material.kind === 'solid' || material.kind === 'sheet') && (
            <SaveMaterialSection layerId={layerId} material={material} />
          )}
          <TextButtonRow
            label={t('layer.delete')}
            color="risk"
            onPress={() => onDelete(getShortMaterialName(material, language))}
          />
        </RowGroup>
      </DeferredContent>
    </ScrollContent>
  );
}
