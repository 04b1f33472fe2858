import { isPassing, type Search, searchVerdictRanges, type Verdict, type VerdictRange } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { joinWithoutBreak } from '../report/formatFigures';
import { withLayerChanges } from './layerVariants';
import { resolveWall } from './resolveWall';
import type { Wall } from './types';

type Span = Pick<VerdictRange, 'fromMm' | 'toMm'>;

/** The wall's verdict with layer `layerId` at each of `stopsMm`. The wall must have no build-up problem. */
export function searchVerdictBand(
  wall: Wall,
  layerId: string,
  stopsMm: number[],
  catalog: MaterialCatalog,
): Search<VerdictRange[]> {
  return searchVerdictRanges(stopsMm, thicknessMm =>
    resolveWall(withLayerChanges(wall, layerId, { thicknessMm }), catalog),
  );
}

/** The part of `band` up to `endMm`, which must be one of its stops. */
export function clipVerdictBand(band: VerdictRange[], endMm: number): VerdictRange[] {
  return band
    .filter(range => range.fromMm <= endMm)
    .map(range => ({ ...range, toMm: Math.min(range.toMm, endMm) }));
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
  const { t, formatInput, getUnit } = localizer;
  // Unlike `formatValue`, this does not round an eighth of an inch.
  const ends = {
    from: formatInput('thickness', fromMm),
    to: joinWithoutBreak(formatInput('thickness', toMm), getUnit('thickness')),
  };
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

  function describeSpans(sentence: 'passing' | 'safe' | 'atRisk', spans: Span[]): string {
    const ranges = localizer.formatList(spans.map(span => describeSpan(span, scale, localizer)));
    return localizer.t(`layer.band.${sentence}`, { ranges });
  }

  const safeSpans = listSpans(band, verdict => verdict === 'Safe');
  const sentences = [
    ...(band.some(range => range.verdict === 'Acceptable')
      ? [describeSpans('passing', listSpans(band, isPassing))]
      : []),
    ...(safeSpans.length > 0 ? [describeSpans('safe', safeSpans)] : []),
  ];
  return sentences.length > 0 ? sentences.join('\n') : describeSpans('atRisk', [scale]);
}
