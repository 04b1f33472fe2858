import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectAssessment } from '../../api/store/editor';
import { Footer } from './Footer';
import { layoutStyles } from './layoutStyles';
import { useAppSelector } from './useStore';
import { UValueLabel } from './UValueLabel';
import { VerdictBadge } from './VerdictBadge';

/** The live verdict and U-value of the open wall, below a screen or sheet that edits it. */
export function VerdictFooter(): ReactElement {
  const result = useAppSelector(selectAssessment)?.result;
  return (
    <Footer variant={result ? 'bar' : 'plain'}>
      {result && (
        <View accessible role="status" style={[layoutStyles.wrappingRow, styles.row]}>
          <VerdictBadge verdict={result.verdict} />
          <UValueLabel uValue={result.uValue} />
        </View>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
