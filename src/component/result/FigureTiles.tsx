import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTerm, type KeyFigure } from '../../api/report';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { TermButton } from '../common/TermButton';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { type ColorName, spacing, typography } from '../theme';

function getValueColor({ isPassing }: KeyFigure): ColorName {
  if (isPassing === undefined) {
    return 'text';
  }
  return isPassing ? 'safe' : 'risk';
}

type TileProps = {
  figure: KeyFigure;
  explanation?: string;
  /** Beside another tile, the height of the taller label; null when the tiles are stacked. */
  labelHeight: number | null;
  onLabelLayout(height: number): void;
};

function FigureTile({ figure, explanation, labelHeight, onLabelLayout }: TileProps): ReactElement {
  const { label, value, unit, detail } = figure;
  // At a figure's size, a long word would break in half the width of a phone.
  const isWord = figure.id === 'mould';
  const isStacked = labelHeight === null;
  return (
    <Card style={[styles.tile, !isStacked && layoutStyles.fill]}>
      <View style={[styles.labelRow, !isStacked && { minHeight: labelHeight }]}>
        <Text
          variant="caption"
          color="secondaryText"
          style={layoutStyles.fill}
          onLayout={({ nativeEvent }) => onLabelLayout(nativeEvent.layout.height)}
        >
          {label}
        </Text>
        {explanation !== undefined && (
          <View style={styles.term}>
            <TermButton term={label} explanation={explanation} />
          </View>
        )}
      </View>
      <View style={isStacked ? [styles.valueRow, styles.detailRow] : styles.tile}>
        <View style={styles.valueRow}>
          <Text
            variant={isWord ? 'title' : 'figure'}
            color={getValueColor(figure)}
            style={[styles.value, isWord && styles.word]}
          >
            {value}
          </Text>
          {unit !== '' && (
            <Text variant="caption" color="secondaryText">
              {unit}
            </Text>
          )}
        </View>
        <Text variant="caption" color="secondaryText" style={styles.value}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** Two tiles whose values share a baseline, or one above the other in a narrow layout. */
function TilePair({ figures }: { figures: KeyFigure[] }): ReactElement {
  const localizer = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const [labelHeights, setLabelHeights] = useState<Record<string, number>>({});
  const explanations: Partial<Record<KeyFigure['id'], string>> = {
    uValue: describeTerm('uValue', localizer),
    mould: describeTerm('fRsi', localizer),
    heatLoss: localizer.t('result.heatLossTerm'),
  };
  return (
    <View style={[styles.pair, !isNarrow && styles.sideBySide]}>
      {figures.map(figure => (
        <FigureTile
          key={figure.id}
          figure={figure}
          explanation={explanations[figure.id]}
          labelHeight={isNarrow ? null : Math.max(0, ...Object.values(labelHeights))}
          onLabelLayout={height => setLabelHeights(heights => ({ ...heights, [figure.id]: height }))}
        />
      ))}
    </View>
  );
}

/** U-value and surface mould, then heat loss and thickness. */
export function FigureTiles({ figures }: { figures: KeyFigure[] }): ReactElement {
  return (
    <>
      <TilePair figures={figures.filter(({ id }) => id === 'uValue' || id === 'mould')} />
      <TilePair figures={figures.filter(({ id }) => id === 'heatLoss' || id === 'thickness')} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  tile: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-start' },
  term: { marginVertical: -13, marginRight: -spacing.lg, marginLeft: -spacing.sm },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    maxWidth: '100%',
  },
  detailRow: { justifyContent: 'space-between', columnGap: spacing.lg },
  value: { maxWidth: '100%' },
  word: { paddingTop: typography.figure.lineHeight - typography.title.lineHeight },
});
