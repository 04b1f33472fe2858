import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FRAMED_LAYER_COUNT } from '../../api/calculation';
import { describeFraming } from '../../api/report/describeLayerFigures';
import { editLayer, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import {
  createFraming,
  deriveDimensions,
  isFramingLimitReached,
  listFramingPresets,
} from '../../api/wall/framingInput';
import { LIMITS } from '../../api/wall/limits';
import type { LayerFraming } from '../../api/wall/types';
import { Banner } from '../common/Banner';
import { QuantityField } from '../common/QuantityField';
import { SwitchRow } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { FramingDimensionFields } from './FramingDimensionFields';
import type { LayerWithoutThickness } from './useLayer';

const MODES = ['dimensions', 'percentage'] as const;

/** The switch for studs or rafters, and their fields while it is on. */
export function FramingSection({ layer }: { layer: LayerWithoutThickness }): ReactElement {
  const localizer = useLocalizer();
  const { t, unitSystem } = localizer;
  const dispatch = useAppDispatch();
  const isLimitReached = useAppSelector(state =>
    isFramingLimitReached(selectEditedWall(state).layers, selectCatalog(state)),
  );
  const isBlocked = isLimitReached && !layer.framing;
  const limitMessage = isBlocked ? t('layer.framing.limit', { max: MAX_FRAMED_LAYER_COUNT }) : undefined;

  function changeFraming(framing: LayerFraming | undefined, undoKey?: string): void {
    dispatch(editLayer(layer.id, { framing }, undoKey));
  }

  return (
    <View>
      <SwitchRow
        title={t('layer.framing.title')}
        description={layer.framing ? describeFraming(layer.framing.areaFraction, localizer) : limitMessage}
        isOn={layer.framing !== undefined}
        isDisabled={isBlocked}
        onChange={isOn =>
          changeFraming(isOn ? createFraming(listFramingPresets(unitSystem)[0].dimensions) : undefined)
        }
      />
      {layer.framing && <FramingFields framing={layer.framing} onChange={changeFraming} />}
    </View>
  );
}

type FieldsProps = { framing: LayerFraming; onChange(framing: LayerFraming, undoKey?: string): void };

function FramingFields({ framing, onChange }: FieldsProps): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const { areaFraction, lambda, dimensions } = framing;

  /** The timber fraction, and so the result, is the same in both modes. */
  function changeMode(mode: (typeof MODES)[number]): void {
    onChange(
      mode === 'dimensions'
        ? { ...framing, dimensions: dimensions ?? deriveDimensions(areaFraction, unitSystem) }
        : { areaFraction, lambda },
    );
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label={t('layer.framing.mode')}
        options={MODES.map(value => ({ value, label: t(`layer.framing.${value}`) }))}
        value={dimensions ? 'dimensions' : 'percentage'}
        onChange={changeMode}
      />
      {dimensions ? (
        <FramingDimensionFields
          dimensions={dimensions}
          onChange={(newDimensions, undoKey) => onChange(createFraming(newDimensions, lambda), undoKey)}
        />
      ) : (
        <QuantityField
          label={t('layer.framing.fraction')}
          hint={t('layer.framing.fractionHint')}
          quantity="percentage"
          range={LIMITS.framingFraction}
          value={areaFraction}
          onChange={(fraction, undoKey) => onChange({ areaFraction: fraction, lambda }, undoKey)}
        />
      )}
      <Banner tone="info" message={t('layer.framing.steel')} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingBottom: spacing.lg } });
