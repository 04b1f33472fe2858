import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBuildUpProblem } from '../../api/calculation';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { selectCatalog } from '../../api/store/materials';
import { resolveWall } from '../../api/wall/resolveWall';
import { Footer } from '../common/Footer';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { UValueLabel } from '../common/UValueLabel';
import { VerdictBadge } from '../common/VerdictBadge';

function ProblemText(): ReactElement {
  const { t } = useLocalizer();
  const problem = useAppSelector(state =>
    getBuildUpProblem(resolveWall(selectEditedWall(state), selectCatalog(state)).layers),
  );
  return (
    <Text variant="label" color="secondaryText">
      {problem && t(`editor.problem.${problem}.title`)}
    </Text>
  );
}

/** The open wall's live verdict and U-value. */
export function LayerFooter(): ReactElement {
  const result = useAppSelector(selectAssessment)?.result;
  return (
    <Footer>
      <View testID="layer-result" accessible style={[layoutStyles.wrappingRow, styles.row]}>
        {result ? (
          <>
            <VerdictBadge verdict={result.verdict} />
            <UValueLabel uValue={result.uValue} />
          </>
        ) : (
          <ProblemText />
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
