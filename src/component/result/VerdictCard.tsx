import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeNotes } from '../../api/report/describeNote';
import { describeReasonParagraphs } from '../../api/report/describeReason';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import type { Wall } from '../../api/wall/types';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { VERDICT_APPEARANCES } from '../common/VerdictBadge';
import { fonts, radius, spacing, useTheme } from '../theme';
import { IconLine } from './IconLine';

type Props = { wall: Wall; assessment: Assessment };

export const VerdictCard = memo(function VerdictCardView({ wall, assessment }: Props): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const catalog = useAppSelector(selectCatalog);
  const { verdict } = assessment.result;
  const { icon, color, tint } = VERDICT_APPEARANCES[verdict];

  return (
    <View style={[styles.card, { backgroundColor: colors[tint] }]}>
      <View role="status" style={styles.titleRow}>
        <Icon icon={icon} color={color} size={28} />
        <Text role="heading" variant="figure" color={color} maxFontSizeMultiplier={1.3}>
          {localizer.t(`verdict.name.${verdict}`)}
        </Text>
      </View>
      {describeReasonParagraphs(wall, assessment, catalog, localizer).map((segments, paragraphIndex) => (
        <Text key={paragraphIndex}>
          {segments.map(({ text, isStrong }, index) =>
            isStrong ? (
              <Text key={index} style={styles.strong}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      ))}
      {describeNotes(assessment, catalog, localizer).cautions.map(caution => (
        <IconLine key={caution} icon={Info} text={caution} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  strong: { fontFamily: fonts.semiBold },
});
