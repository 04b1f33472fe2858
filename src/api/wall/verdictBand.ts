import { isPassing, type Search, searchVerdictRanges, type Verdict, type VerdictRange } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { resolveLayer, resolveWall } from './resolveWall';
import type { Wall } from './types';

type Span = Pick<VerdictRange, 'fromMm' | 'toMm'>;

/** The wall's verdict with layer `layerId` at each of `stopsMm`. The wall must have no build-up problem. */
export function searchVerdictBand(
  wall: Wall,
  layerId: string,
  stopsMm: number[],
  catalog: MaterialCatalog,
): Search<VerdictRange[]> {
  const input = resolveWall(wall, catalog);
  return searchVerdictRanges(stopsMm, thicknessMm => ({
    ...input,
    layers: wall.layers.map((layer, index) =>
      layer.id === layerId ? resolveLayer({ ...layer, thicknessMm }, catalog) : input.layers[index],
    ),
  }));
}

/** Merges neighbouring ranges whose verdict satisfies `isIncluded`. */
function listSpans(band: VerdictRange[], isIncluded: (verdict: Verdict) => boolean): Span[] {
  const spans: Span[] = [];
  band.forEach(({ verdict, fromMm, toMm }, index) => {
    if (!isIncluded(verdict)) {
      return;
    }
    if (index > 0 && isIncluded(band[index - 1].verdict)) {
      spans[spans.length - 1].toMm = toMm;
    } else {
      spans.push({ fromMm, toMm });
    }
  });
  return spans;
}

function describeSpan({ fromMm, toMm }: Span, scale: Span, localizer: Localizer): string {
  const { t, formatValue, formatQuantity } = localizer;
  const ends = { from: formatValue('thickness', fromMm), to: formatQuantity('thickness', toMm) };
  if (fromMm === toMm) {
    return t('layer.band.single', ends);
  }
  if (toMm < scale.toMm) {
    return t('layer.band.closed', ends);
  }
  return t(fromMm === scale.fromMm ? 'layer.band.whole' : 'layer.band.open', ends);
}

/** "Acceptable or better from 10 to 175 mm.", and a line for Safe. Every stated end was assessed. */
export function describeVerdictBand(band: VerdictRange[], localizer: Localizer): string {
  const scale = { fromMm: band[0].fromMm, toMm: band[band.length - 1].toMm };

  function describeSpans(sentence: 'passing' | 'isolated' | 'safe' | 'atRisk', spans: Span[]): string {
    const ranges = localizer.formatList(spans.map(span => describeSpan(span, scale, localizer)));
    return localizer.t(`layer.band.${sentence}`, { ranges });
  }

  /** A single stop between others: too narrow to build to. */
  function isIsolated({ fromMm, toMm }: Span): boolean {
    return fromMm === toMm && toMm < scale.toMm;
  }

  const passingSpans = listSpans(band, isPassing);
  if (passingSpans.length === 0) {
    return describeSpans('atRisk', [scale]);
  }
  if (passingSpans.every(isIsolated)) {
    return describeSpans('isolated', passingSpans);
  }
  const safeSpans = listSpans(band, verdict => verdict === 'Safe').filter(span => !isIsolated(span));
  const hasAcceptableRange = band.some(range => range.verdict === 'Acceptable');
  return [
    ...(hasAcceptableRange ? [describeSpans('passing', passingSpans)] : []),
    ...(safeSpans.length > 0 ? [describeSpans('safe', safeSpans)] : []),
  ].join('\n');
}
