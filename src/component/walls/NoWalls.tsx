import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { TemplateSection } from '../templates/TemplateSection';
import { radius, spacing, useTheme } from '../theme';

const WIDTH = 248;
const SECTION_WIDTH = 192;
const DROP_SIZE = 36;

/** The centre of the drop, as fractions of the illustration: on the cold face of the insulation. */
const DROP_CENTRE = { x: 0.275, y: 0.68 };
/** The temperature falls steeply in the insulation and gently in the brick, in a box of 100 by 100. */
const TEMPERATURE_PATH = `M1 16H13L${DROP_CENTRE.x * 100} ${DROP_CENTRE.y * 100}L89 84H99`;

/** A wall insulated from inside, with its temperature line and a drop where water collects. */
function WallIllustration(): ReactElement {
  const { colors } = useTheme();
  const height = Math.min(176, Math.round(useWindowDimensions().height / 5));
  return (
    <View aria-hidden style={[styles.illustration, { height }]}>
      <View style={styles.section}>
        <TemplateSection templateId="insideInsulation" height={height} />
      </View>
      <Svg width={WIDTH} height={height} viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.line}>
        {[
          { stroke: colors.background, strokeWidth: 8 },
          { stroke: colors.temperature, strokeWidth: 3 },
        ].map(paint => (
          <Path
            key={paint.strokeWidth}
            {...paint}
            d={TEMPERATURE_PATH}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
      <View style={[styles.drop, { backgroundColor: colors.water, borderColor: colors.background }]}>
        <Icon icon={Droplet} color="onWater" size={18} />
      </View>
    </View>
  );
}

export function NoWalls(): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      illustration={<WallIllustration />}
      title={t('walls.empty.title')}
      message={t('walls.empty.message')}
    >
      <View style={styles.privacy}>
        <Icon icon={Lock} color="secondaryText" size={14} />
        <Text variant="caption" color="secondaryText" style={styles.privacyText}>
          {t('walls.empty.privacy')}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, alignItems: 'center', marginBottom: spacing.lg },
  section: { width: SECTION_WIDTH, borderRadius: radius.card, overflow: 'hidden' },
  line: { position: 'absolute' },
  drop: {
    position: 'absolute',
    left: `${DROP_CENTRE.x * 100}%`,
    top: `${DROP_CENTRE.y * 100}%`,
    width: DROP_SIZE,
    height: DROP_SIZE,
    margin: -DROP_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  privacy: { alignItems: 'center', gap: 6 },
  privacyText: { textAlign: 'center' },
});
