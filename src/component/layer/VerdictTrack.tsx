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
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      {band.map(({ verdict, fromMm }, index) => {
        const startMm = index === 0 ? 0 : (band[index - 1].toMm + fromMm) / 2;
        return (
          <View
            key={fromMm}
            style={[
              styles.range,
              {
                left: `${(startMm / endMm) * 100}%`,
                backgroundColor: colors[VERDICT_APPEARANCES[verdict].fill],
              },
              index > 0 && { borderLeftWidth: 1, borderLeftColor: colors.surface },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  // Each range runs to the end, and the next one covers it.
  range: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
