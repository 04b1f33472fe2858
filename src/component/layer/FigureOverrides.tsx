import type { ReactElement } from 'react';
import type { Material } from '../../api/material/types';
import { editLayer } from '../../api/store/editor';
import {
  convertLambdaToResistance,
  convertMuToSd,
  convertResistanceToLambda,
  getResistanceRange,
} from '../../api/wall/layerFigures';
import { LIMITS, THICKNESS_LIMITS_MM } from '../../api/wall/limits';
import type { Layer } from '../../api/wall/types';
import { Card } from '../common/Card';
import { QuantityField } from '../common/QuantityField';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { type Figure, FigureTermButton, getFigureLabel } from '../materials/FigureTermButton';
import { OverrideField } from './OverrideField';
import { SheetStrengths } from './SheetStrengths';
import { useLayer } from './useLayer';

const RANGES = { lambda: LIMITS.lambda, mu: LIMITS.mu, sd: LIMITS.sdM };

type FigureProps = { layer: Layer; figure: Figure; baseValue: number; overrideNote?: string };

function FigureOverride({ layer, figure, ...fieldProps }: FigureProps): ReactElement {
  const dispatch = useAppDispatch();
  const property = `${figure}Override` as const;
  return (
    <OverrideField
      {...fieldProps}
      label={getFigureLabel(figure, useLocalizer())}
      quantity={figure}
      range={RANGES[figure]}
      override={layer[property]}
      termButton={<FigureTermButton figure={figure} />}
      onChange={(override, undoKey) => dispatch(editLayer(layer.id, { [property]: override }, undoKey))}
    />
  );
}

/** A second way to enter the λ override. */
function ResistanceOverride({ layer, baseLambda }: { layer: Layer; baseLambda: number }): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { thicknessMm, lambdaOverride } = layer;
  const label = t('layer.figures.resistance');

  function changeResistance(resistance: number | undefined, undoKey?: string): void {
    const lambda = resistance === undefined ? undefined : convertResistanceToLambda(resistance, thicknessMm);
    dispatch(editLayer(layer.id, { lambdaOverride: lambda }, undoKey));
  }

  return (
    <OverrideField
      label={label}
      quantity="resistance"
      range={getResistanceRange(thicknessMm)}
      baseValue={convertLambdaToResistance(baseLambda, thicknessMm)}
      override={
        lambdaOverride === undefined ? undefined : convertLambdaToResistance(lambdaOverride, thicknessMm)
      }
      termButton={<TermButton term={label} explanation={t('layer.figures.resistanceTerm')} />}
      onChange={changeResistance}
    />
  );
}

type Props<Kind> = { layerId: string; material: Extract<Material, { kind: Kind }> };

export function SolidOverrides({ layerId, material }: Props<'solid'>): ReactElement {
  const layer = useLayer(layerId);
  const localizer = useLocalizer();
  const { t } = localizer;
  const replacedNote = t('layer.figures.replaced', { field: getFigureLabel('sd', localizer) });
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {t('layer.figures.intro')}
      </Text>
      <FigureOverride layer={layer} figure="lambda" baseValue={material.lambda} />
      <ResistanceOverride layer={layer} baseLambda={material.lambda} />
      <FigureOverride
        layer={layer}
        figure="mu"
        baseValue={material.mu}
        overrideNote={layer.sdOverride === undefined ? undefined : replacedNote}
      />
      <FigureOverride
        layer={layer}
        figure="sd"
        baseValue={convertMuToSd(layer.muOverride ?? material.mu, layer.thicknessMm)}
        overrideNote={t('layer.figures.fixedSd')}
      />
    </>
  );
}

/** For a sheet only sd enters the calculation, so it takes the place of the thickness slider. */
export function SheetFiguresCard({ layerId, material }: Props<'sheet'>): ReactElement {
  const layer = useLayer(layerId);
  const { t, formatQuantity, unitSystem } = useLocalizer();
  const dispatch = useAppDispatch();
  const thicknessHints = [
    // The field takes inches, while the editor's row reads in mil.
    unitSystem === 'us' &&
      t('layer.thickness.inMil', { thickness: formatQuantity('sheetThickness', layer.thicknessMm) }),
    t('layer.thickness.sheetHint'),
  ];
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('layer.figures.title')}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('layer.figures.sheetIntro')}
      </Text>
      <FigureOverride layer={layer} figure="sd" baseValue={material.sdM} />
      {material.category === 'membrane' && <SheetStrengths layer={layer} materialSdM={material.sdM} />}
      <QuantityField
        label={t('layer.thickness.label')}
        hint={thicknessHints.filter(Boolean).join(' ')}
        quantity="thickness"
        range={THICKNESS_LIMITS_MM.sheet}
        value={layer.thicknessMm}
        onChange={(thicknessMm, undoKey) => dispatch(editLayer(layer.id, { thicknessMm }, undoKey))}
      />
    </Card>
  );
}
