import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerdictRange } from '../../api/calculation';
import { VERDICT_APPEARANCES } from '../common/VerdictBadge';
import { radius, useTheme } from '../theme';

type Props = { band: VerdictRange[] | undefined; endMm: number };

/** The slider's track from 0 to `endMm`. A colour changes halfway between two assessed thicknesses. */
export const VerdictTrack = memo(function VerdictTrackView({ band = [], endMm }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, band.length === 0 && { backgroundColor: colors.border }]}>
      {band.map(({ verdict, fromMm, toMm }, index) => {
        const startMm = index === 0 ? 0 : (band[index - 1].toMm + fromMm) / 2;
        const finishMm = index === band.length - 1 ? endMm : (toMm + band[index + 1].fromMm) / 2;
        return (
          <View
            key={fromMm}
            style={[
              styles.range,
              {
                flexGrow: finishMm - startMm,
                backgroundColor: colors[VERDICT_APPEARANCES[verdict].fill],
              },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 1, height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  // The minimum keeps a range of a single stop visible.
  range: { flexBasis: 0, minWidth: 6 },
});
