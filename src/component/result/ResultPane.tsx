import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectAssessment } from '../../api/store/editor';
import { layoutStyles } from '../common/layoutStyles';
import { useAppSelector } from '../common/useStore';
import { MissingResult } from './MissingResult';
import { ResultContent } from './ResultContent';
import { ResultFooter } from './ResultFooter';
import { useFixFindings } from './useFixFindings';

/** The live result beside the editor, in the wide layout. */
export const ResultPane = memo(function ResultPaneView(): ReactElement {
  const assessment = useAppSelector(selectAssessment);
  const findings = useFixFindings(assessment);
  if (!assessment) {
    return <MissingResult />;
  }
  return (
    <View style={layoutStyles.fill}>
      <ResultContent assessment={assessment} findings={findings} />
      <ResultFooter findings={findings} hasPdfButton />
    </View>
  );
});
