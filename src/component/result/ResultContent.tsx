import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { isPassing } from '../../api/calculation';
import { createKeyFigures } from '../../api/report';
import { selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import type { Assessment } from '../../api/wall/assessment';
import type { FixFindings } from '../../api/wall/fixFindings';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { ChartCards } from './ChartCards';
import { FigureTiles } from './FigureTiles';
import { FixCard } from './FixCard';
import { ResultDetails } from './ResultDetails';
import { SafetyMarginCard } from './SafetyMargin';
import { useProposalActions } from './useProposalActions';
import { VerdictCard } from './VerdictCard';

type Props = {
  assessment: Assessment;
  findings: FixFindings | undefined;
  /** Shown above the verdict. */
  prompt?: ReactNode;
};

/** The scrolling result of the open wall: verdict and next step first, then the evidence. */
export function ResultContent({ assessment, findings, prompt }: Props): ReactElement {
  const localizer = useLocalizer();
  const wall = useAppSelector(selectEditedWall);
  const catalog = useAppSelector(selectCatalog);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const actions = useProposalActions(assessment, () =>
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced }),
  );
  const { result } = assessment;
  const figures = createKeyFigures(wall, result, localizer);

  // The charts are the slowest part to draw, so an edit repaints the verdict first.
  const chartProps = useDeferredValue(useMemo(() => ({ assessment, catalog }), [assessment, catalog]));

  return (
    <ScrollContent ref={scrollRef}>
      {prompt}
      <VerdictCard wall={wall} assessment={assessment} />
      {isPassing(result.verdict) ? (
        <SafetyMarginCard assessment={assessment} />
      ) : (
        <FixCard result={result} findings={findings} actions={actions} />
      )}
      <ChartCards {...chartProps} />
      <FigureTiles figures={figures} />
      <ResultDetails
        wall={wall}
        assessment={assessment}
        targetFigure={figures.find(({ id }) => id === 'uValueTarget')}
        actions={actions}
      />
    </ScrollContent>
  );
}
