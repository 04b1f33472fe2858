import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { isNearMiss, isPassing } from '../../api/calculation';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import type { FixFindings } from '../../api/wall/fixFindings';
import { ScrollContent } from '../common/ScrollContent';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { Evidence } from './Evidence';
import { FixCard } from './FixCard';
import { SafetyMarginCard } from './SafetyMargin';
import { useProposalActions } from './useProposalActions';
import { VerdictCard } from './VerdictCard';

type Props = {
  assessment: Assessment;
  findings: FixFindings | undefined;
  /** Shown below the verdict. */
  prompt?: ReactNode;
};

/** The scrolling result of the open wall: verdict and next step first, then the evidence. */
export function ResultContent({ assessment, findings, prompt }: Props): ReactElement {
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToTop = useCallback(
    () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const actions = useProposalActions(assessment, scrollToTop);
  const { result } = assessment;

  // The evidence is slow to draw, so the verdict is painted first, on opening and after an edit.
  const evidenceProps = useDeferredValue(
    useMemo(() => ({ wall, assessment, catalog }), [wall, assessment, catalog]),
    null,
  );
  const isEvidenceOutdated = evidenceProps?.assessment.result.verdict !== result.verdict;

  return (
    <ScrollContent ref={scrollRef}>
      <VerdictCard wall={wall} assessment={assessment} />
      {prompt}
      {!isPassing(result.verdict) && (
        <FixCard assessment={assessment} findings={findings} actions={actions} />
      )}
      {(isPassing(result.verdict) || isNearMiss(result)) && <SafetyMarginCard assessment={assessment} />}
      <View
        collapsable={false}
        aria-busy={isEvidenceOutdated}
        style={[styles.evidence, isEvidenceOutdated && styles.outdated]}
      >
        {evidenceProps && <Evidence {...evidenceProps} onApplied={scrollToTop} />}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: spacing.md },
  outdated: { opacity: 0.4 },
});
