import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeTerm, type KeyFigure } from '../../api/report';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { type ColorName, spacing } from '../theme';

const MIN_TILE_WIDTH = 156;

function getValueColor({ isPassing }: KeyFigure): ColorName {
  if (isPassing === undefined) {
    return 'text';
  }
  return isPassing ? 'safe' : 'risk';
}

function FigureTile({ figure, explanation }: { figure: KeyFigure; explanation?: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { label, value, unit, detail } = figure;
  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <View style={styles.labelRow}>
        <Text variant="caption" color="secondaryText" style={layoutStyles.fill}>
          {label}
        </Text>
        {explanation !== undefined && (
          <View style={styles.term}>
            <TermButton term={label} explanation={explanation} />
          </View>
        )}
      </View>
      <View style={styles.valueRow}>
        <Text variant="figure" color={getValueColor(figure)} style={styles.value}>
          {value}
        </Text>
        {unit !== '' && (
          <Text variant="caption" color="secondaryText">
            {unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {detail}
      </Text>
    </Card>
  );
}

/** U-value and surface mould, then heat loss and thickness. Each pair stacks when it has no room. */
export function FigureTiles({ figures }: { figures: KeyFigure[] }): ReactElement {
  const localizer = useLocalizer();
  const explanations: Partial<Record<KeyFigure['id'], string>> = {
    uValue: describeTerm('uValue', localizer),
    mould: describeTerm('fRsi', localizer),
    heatLoss: localizer.t('result.heatLossTerm'),
  };

  function renderPair(...ids: KeyFigure['id'][]): ReactElement {
    return (
      <View style={styles.pair}>
        {figures
          .filter(({ id }) => ids.includes(id))
          .map(figure => (
            <FigureTile key={figure.id} figure={figure} explanation={explanations[figure.id]} />
          ))}
      </View>
    );
  }

  return (
    <>
      {renderPair('uValue', 'mould')}
      {renderPair('heatLoss', 'thickness')}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-start' },
  term: { marginVertical: -13, marginRight: -spacing.lg, marginLeft: -spacing.sm },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  value: { maxWidth: '100%' },
});
