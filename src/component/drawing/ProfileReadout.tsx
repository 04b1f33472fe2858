import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfilePoint } from '../../api/calculation/types';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';
import { useLocalizer } from '../common/useLocalizer';
import { radius, spacing, useTheme } from '../theme';

type Props = {
  point: ProfilePoint;
  /** The depths that the buttons step through, ascending. */
  stopsMm: number[];
  onChangeDepth(depthMm: number): void;
};

/** Temperature, dew point and humidity at one depth, with buttons as the alternative to tapping the drawing. */
export function ProfileReadout({ point, stopsMm, onChangeDepth }: Props): ReactElement {
  const { colors } = useTheme();
  const { t, formatQuantity } = useLocalizer();
  const depth = t('drawing.readout.depth', { depth: formatQuantity('thickness', point.depthMm) });
  const figures = [
    {
      label: t('drawing.temperature'),
      value: formatQuantity('temperature', point.tempC, 1),
      color: 'temperature',
    },
    {
      label: t('drawing.dewPoint'),
      value: formatQuantity('temperature', point.dewPointC, 1),
      color: 'water',
    },
    { label: t('drawing.readout.humidity'), value: formatQuantity('percentage', point.rh), color: 'text' },
  ] as const;
  useAnnouncement([depth, ...figures.map(({ label, value }) => `${label} ${value}`)].join(', '));

  const innerStopsMm = stopsMm.filter(stopMm => stopMm < point.depthMm);
  const outerStopsMm = stopsMm.filter(stopMm => stopMm > point.depthMm);
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]} aria-live="polite">
      <View style={styles.stepper}>
        <IconButton
          label={t('drawing.readout.inward')}
          icon={ChevronLeft}
          color="accent"
          isDisabled={innerStopsMm.length === 0}
          onPress={() => onChangeDepth(Math.max(...innerStopsMm))}
        />
        <Text variant="label" isTabular style={styles.depth}>
          {depth}
        </Text>
        <IconButton
          label={t('drawing.readout.outward')}
          icon={ChevronRight}
          color="accent"
          isDisabled={outerStopsMm.length === 0}
          onPress={() => onChangeDepth(Math.min(...outerStopsMm))}
        />
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value, color }) => (
          <View key={label} style={styles.figure} accessible>
            <Text variant="heading" color={color} isTabular>
              {value}
            </Text>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control, marginBottom: spacing.sm, paddingBottom: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  depth: { flex: 1, textAlign: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingHorizontal: spacing.xs },
  figure: { flexGrow: 1, alignItems: 'center' },
});
