import type { Localizer, TextSegment } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import type { Assessment } from '../wall/assessment';
import { findLocationCity, formatCoordinates } from '../wall/location';
import type { Wall, WallLocation } from '../wall/types';
import { describeDampRoom, describeSummerMould, describeSurfaceMould } from './describeMould';
import { describePosition, describeWetPositions, listLayerNames } from './describePosition';
import { describeWater } from './describeWater';
import { fillTemplate, getPlainText, joinSentences } from './segments';

/** Gives the sentences of one finding. `lead` opens the first: the location, or "In addition". */
type Finding = (lead: string) => TextSegment[][];

function describeLocationLead(location: WallLocation, localizer: Localizer): string {
  const { t, language } = localizer;
  const match = findLocationCity(location);
  return match
    ? t(match.isChosen ? 'verdict.lead.city' : 'verdict.lead.nearCity', { name: match.city.names[language] })
    : t('verdict.lead.coordinates', { coordinates: formatCoordinates(location, localizer) });
}

/** Mould always fails the wall, so it comes before water, which may be acceptable. */
function listFindings(assessment: Assessment, catalog: MaterialCatalog, localizer: Localizer): Finding[] {
  const { input, result } = assessment;
  const { dampRoom, summerMould } = result;
  const layerNames = listLayerNames(input.layers, catalog, localizer, { isEmphasised: true });
  const findings: Finding[] = [];
  if (dampRoom) {
    findings.push(lead => [describeDampRoom(lead, dampRoom, localizer)]);
  } else if (!result.mouldOk) {
    findings.push(lead => [describeSurfaceMould(lead, result, localizer)]);
  }
  const mouldPosition = summerMould ? describePosition(summerMould, layerNames, localizer) : [];
  if (summerMould) {
    findings.push(lead => [describeSummerMould(lead, summerMould, mouldPosition, localizer)]);
  }
  if (result.condensationInterfaces.length > 0) {
    const wetPosition = describeWetPositions(result.condensationZones, layerNames, localizer);
    const isRepeated = getPlainText(wetPosition) === getPlainText(mouldPosition);
    const position = isRepeated ? [{ text: localizer.t('verdict.position.same') }] : wetPosition;
    findings.push(lead => describeWater(lead, result, position, localizer));
  }
  if (findings.length === 0) {
    findings.push(lead => [fillTemplate(localizer.t(`verdict.reason.safe.${input.kind}`), { lead })]);
  }
  return findings;
}

/** The verdict's reason in a homeowner's words: a paragraph for each finding, with its key terms emphasised. */
export function describeReasonParagraphs(
  wall: Wall,
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): TextSegment[][] {
  const { t } = localizer;
  const paragraphs = listFindings(assessment, catalog, localizer).map((describeFinding, index) =>
    describeFinding(index === 0 ? describeLocationLead(wall.location, localizer) : t('verdict.lead.further')),
  );
  const lastSentences = paragraphs[paragraphs.length - 1];
  if (assessment.result.verdict === 'Acceptable') {
    lastSentences.push([{ text: t('verdict.reason.surfacePasses') }]);
  }
  if (wall.climateOverride) {
    lastSentences.push([{ text: t('verdict.reason.ownClimate') }]);
  }
  return paragraphs.map(joinSentences);
}

/** `describeReasonParagraphs` as one paragraph. */
export function describeReason(
  wall: Wall,
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): TextSegment[] {
  return joinSentences(describeReasonParagraphs(wall, assessment, catalog, localizer));
}
