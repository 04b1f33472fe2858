import { memo, type ReactElement } from 'react';
import type { MaterialCatalog } from '../../api/material/types';
import { createKeyFigures } from '../../api/report';
import type { Assessment } from '../../api/wall/assessment';
import type { Wall } from '../../api/wall/types';
import { useLocalizer } from '../common/useLocalizer';
import { ChartCards } from './ChartCards';
import { FigureTiles } from './FigureTiles';
import { ResultDetails } from './ResultDetails';
import { useProposalActions } from './useProposalActions';

type Props = { wall: Wall; assessment: Assessment; catalog: MaterialCatalog; onApplied(): void };

/** The charts, figures and details below the verdict. */
export const Evidence = memo(function EvidenceView({
  wall,
  assessment,
  catalog,
  onApplied,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const actions = useProposalActions(assessment, onApplied);
  const figures = createKeyFigures(wall, assessment.result, localizer);
  return (
    <>
      <ChartCards assessment={assessment} catalog={catalog} />
      <FigureTiles figures={figures} />
      <ResultDetails
        wall={wall}
        assessment={assessment}
        targetFigure={figures.find(({ id }) => id === 'uValueTarget')}
        actions={actions}
      />
    </>
  );
});
