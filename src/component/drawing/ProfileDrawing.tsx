import { memo, type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getProfilePointAt } from '../../api/calculation';
import { getProfileLegend } from '../../api/drawing/legend';
import { addCursor } from '../../api/drawing/profile/cursor';
import { describeProfile } from '../../api/drawing/profile/describeProfile';
import { drawProfileFrame, getYearProfiles } from '../../api/drawing/profile/profileFrame';
import { drawProfileLines } from '../../api/drawing/profile/profileLines';
import { getReadoutDepth, getReadoutStops } from '../../api/drawing/profile/readoutDepth';
import { findMainWetPoint } from '../../api/drawing/profile/wetZones';
import type { Assessment } from '../../api/wall/assessment';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useLocalizer } from '../common/useLocalizer';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { DrawingView } from './DrawingView';
import { Legend } from './Legend';
import { ProfileReadout } from './ProfileReadout';
import { useChartOptions } from './useChartOptions';

/** Holds the legend with its entries stacked. With less room, the button moves below it. */
const MIN_LEGEND_WIDTH = 112;

type Props = {
  assessment: Assessment;
  /** 1 to 12. */
  month: number;
};

/** Temperature and dew point over the hatched section, with its legend. A tap reads the values at that depth. */
export const ProfileDrawing = memo(function ProfileDrawingView({ assessment, month }: Props): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { options, onLayout } = useChartOptions();
  const [cursorDepthMm, setCursorDepthMm] = useState<number | null>(null);

  const profiles = useMemo(() => getYearProfiles(assessment), [assessment]);
  const profile = profiles[month - 1];
  const frame = useMemo(
    () => options && drawProfileFrame(assessment, profiles, options),
    [assessment, profiles, options],
  );
  const lineShapes = useMemo(() => (frame ? drawProfileLines(frame, profile) : []), [frame, profile]);

  const stopsMm = getReadoutStops(assessment);
  // An edit can make the wall thinner than the cursor is deep.
  const depthMm = Math.min(cursorDepthMm ?? 0, Math.max(...stopsMm));
  const point = cursorDepthMm === null ? null : { ...getProfilePointAt(profile, depthMm), depthMm };

  const toggleLabel = localizer.t(point ? 'drawing.readout.close' : 'drawing.readout.open');

  // Responder events carry locationX on every platform; a Pressable's onPress does not in the browser.
  function moveCursor({ nativeEvent }: GestureResponderEvent): void {
    if (frame) {
      setCursorDepthMm(getReadoutDepth(frame.countedSpans, nativeEvent.locationX));
    }
  }

  function toggleReadout(): void {
    setCursorDepthMm(point ? null : findMainWetPoint(profile.wetPoints)?.depthMm ?? 0);
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={describeProfile(profile, localizer)}
        style={styles.drawing}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderMove={point ? moveCursor : undefined}
        onResponderRelease={moveCursor}
      >
        {frame && (
          <DrawingView
            drawing={{
              ...frame,
              shapes: [...frame.shapes, ...(point ? addCursor(lineShapes, frame, point) : lineShapes)],
            }}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          <Legend entries={getProfileLegend(localizer, colors)} />
        </View>
        <Touchable
          label={toggleLabel}
          aria-expanded={point !== null}
          style={styles.toggle}
          onPress={toggleReadout}
        >
          <Text variant="captionStrong" color="accent">
            {toggleLabel}
          </Text>
        </Touchable>
      </View>
      {point && <ProfileReadout point={point} stopsMm={stopsMm} onChangeDepth={setCursorDepthMm} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // With box-only, locationX is relative to this view and not to the shape under the finger.
  drawing: { minHeight: 230, pointerEvents: 'box-only' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  legend: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  toggle: {
    marginLeft: 'auto',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
