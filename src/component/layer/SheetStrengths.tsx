import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { editLayer } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { listCommonSdValues, searchSdVerdicts } from '../../api/wall/sheetStrengths';
import type { Layer } from '../../api/wall/types';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { VerdictBadge } from '../common/VerdictBadge';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { useWallIgnoring } from './useWallIgnoring';

type Props = { layer: Layer; materialSdM: number };

/** Common sd values with the verdict that each gives: a membrane's counterpart of the verdict band. */
export function SheetStrengths({ layer, materialSdM }: Props): ReactElement {
  const { t, formatQuantity, unitSystem } = useLocalizer();
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const wall = useWallIgnoring(layer.id, 'sdOverride');
  const verdicts = useSearch(
    useCallback(
      () => searchSdVerdicts(wall, layer.id, listCommonSdValues(unitSystem), catalog),
      [wall, layer.id, unitSystem, catalog],
    ),
  );

  function renderOption(sdM: number, index: number): ReactElement {
    const verdict = verdicts?.[index];
    const isSelected = sdM === (layer.sdOverride ?? materialSdM);
    const value = formatQuantity('sd', sdM);
    return (
      <Touchable
        key={sdM}
        role="radio"
        aria-checked={isSelected}
        label={verdict ? `${value}, ${t(`verdict.name.${verdict}`)}` : value}
        onPress={() => dispatch(editLayer(layer.id, { sdOverride: sdM === materialSdM ? undefined : sdM }))}
        style={[
          styles.option,
          isNarrowLayout ? [layoutStyles.wrappingRow, styles.fullWidthOption] : styles.halfWidthOption,
          isSelected
            ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
            : { borderColor: colors.border },
        ]}
      >
        <Text variant="heading" color={isSelected ? 'accent' : 'text'}>
          {value}
        </Text>
        <View>{verdict && <VerdictBadge verdict={verdict} />}</View>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <Text aria-hidden variant="label">
        {t('layer.figures.strengths')}
      </Text>
      <View role="radiogroup" aria-label={t('layer.figures.strengths')} style={styles.options}>
        {listCommonSdValues(unitSystem).map(renderOption)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  halfWidthOption: { flexGrow: 1, flexBasis: '40%', minHeight: 68, gap: spacing.xs },
  fullWidthOption: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
