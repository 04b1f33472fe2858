import { type ReactElement, useMemo } from 'react';
import { selectCatalog } from '../../api/store/materials';
import { resolveLayer } from '../../api/wall/resolveWall';
import { createTemplateLayers } from '../../api/wall/templates';
import type { TemplateId } from '../../api/wall/types';
import { useAppSelector } from '../common/useStore';
import { WallSection } from '../drawing/WallSection';

type Props = { templateId: TemplateId; height: number };

/** A template's cross-section, as wide as its parent. */
export function TemplateSection({ templateId, height }: Props): ReactElement {
  const catalog = useAppSelector(selectCatalog);
  const layers = useMemo(
    () => createTemplateLayers(templateId).map(layer => resolveLayer(layer, catalog)),
    [templateId, catalog],
  );
  return <WallSection layers={layers} height={height} />;
}
