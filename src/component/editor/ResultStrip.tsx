import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Result } from '../../api/calculation';
import { describeSummary } from '../../api/report';
import { selectAssessment } from '../../api/store/editor';
import { Footer } from '../common/Footer';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useAnnouncement } from '../common/useAnnouncement';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { UValueLabel } from '../common/UValueLabel';
import { VerdictBadge } from '../common/VerdictBadge';
import { spacing } from '../theme';
import { type ProblemDescription, useBuildUpProblem } from './useBuildUpProblem';

/** The open wall's live verdict, or the reason why it has none. */
export function ResultStrip(): ReactElement {
  const result = useAppSelector(selectAssessment)?.result;
  const problem = useBuildUpProblem();
  return (
    <Footer>
      {result && !problem && (
        <View role="status">
          <ResultSummary result={result} />
        </View>
      )}
      {problem && <ProblemMessage {...problem} />}
    </Footer>
  );
}

function ResultSummary({ result }: { result: Result }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const isNarrowLayout = useIsNarrowLayout();
  const { t, formatValue, getUnit } = localizer;
  const summary = describeSummary(result, localizer);
  const uValue = formatValue('uValue', result.uValue);
  const uValueCaption = t('editor.uValueCaption', { unit: getUnit('uValue') });
  const spokenParts = [t(`verdict.name.${result.verdict}`), summary, `${uValue} ${uValueCaption}`];
  return (
    <Touchable
      label={t('editor.result', { value: spokenParts.join(', ') })}
      onPress={() => navigation.navigate('Result')}
      style={styles.strip}
    >
      <View style={styles.verdict}>
        <View style={[layoutStyles.wrappingRow, styles.badgeLine]}>
          <VerdictBadge verdict={result.verdict} />
          {isNarrowLayout && <UValueLabel uValue={result.uValue} isUnitHidden />}
        </View>
        <Text variant="caption" color="secondaryText">
          {summary}
        </Text>
      </View>
      {!isNarrowLayout && (
        <View style={styles.uValue}>
          <Text variant="figure" isTabular>
            {uValue}
          </Text>
          <Text variant="caption" color="secondaryText" style={styles.uValueCaption}>
            {uValueCaption}
          </Text>
        </View>
      )}
      <Icon icon={ChevronRight} size={24} />
    </Touchable>
  );
}

function ProblemMessage({ problem, title, message }: ProblemDescription): ReactElement {
  useAnnouncement(title);
  return (
    <View accessible role="status" style={[styles.strip, styles.problem]}>
      {problem === 'noLayers' ? (
        <Icon icon={Layers} color="secondaryText" size={24} />
      ) : (
        <Icon icon={TriangleAlert} color="acceptable" size={24} />
      )}
      <View style={layoutStyles.fill}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  problem: { gap: spacing.md },
  verdict: { flex: 1, gap: 6 },
  badgeLine: { justifyContent: 'space-between', gap: 0 },
  uValue: { alignItems: 'flex-end', maxWidth: '40%' },
  uValueCaption: { textAlign: 'right' },
});
