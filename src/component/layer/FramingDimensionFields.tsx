import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createLocalizer } from '../../api/i18n/createLocalizer';
import {
  type FramingDimensions,
  type FramingPreset,
  getDimensionRanges,
  listFramingPresets,
} from '../../api/wall/framingInput';
import { Chip } from '../common/Chip';
import { layoutStyles } from '../common/layoutStyles';
import { QuantityField } from '../common/QuantityField';
import { useLocalizer } from '../common/useLocalizer';

const MIN_FIELD_WIDTH = 120;
const DIMENSION_NAMES = ['widthMm', 'spacingMm'] as const;

type Props = {
  dimensions: FramingDimensions;
  onChange(dimensions: FramingDimensions, undoKey?: string): void;
};

export function FramingDimensionFields({ dimensions, onChange }: Props): ReactElement {
  const { t, language, unitSystem } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const ranges = getDimensionRanges(dimensions);

  function renderPreset(preset: FramingPreset): ReactElement {
    const { formatQuantity } = createLocalizer(language, preset.unitSystem);
    const { widthMm, spacingMm } = preset.dimensions;
    return (
      <Chip
        key={spacingMm}
        label={t('layer.framing.preset', {
          width: formatQuantity('thickness', widthMm),
          spacing: formatQuantity('thickness', spacingMm),
        })}
        isSelected={shallowEqual(preset.dimensions, dimensions)}
        onPress={() => onChange(preset.dimensions)}
      />
    );
  }

  return (
    <>
      <View style={[layoutStyles.wrappingRow, styles.fields]}>
        {DIMENSION_NAMES.map(name => (
          <QuantityField
            key={name}
            label={t(`layer.framing.${name}`)}
            quantity="thickness"
            range={ranges[name]}
            value={dimensions[name]}
            onChange={(valueMm, undoKey) => onChange({ ...dimensions, [name]: valueMm }, undoKey)}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('layer.framing.presets')} style={layoutStyles.wrappingRow}>
        {listFramingPresets(unitSystem).map(renderPreset)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
