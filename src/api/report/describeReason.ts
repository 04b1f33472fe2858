import type { Localizer, TextSegment } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import type { Assessment } from '../wall/assessment';
import { findLocationCity, formatCoordinates } from '../wall/location';
import type { Wall, WallLocation } from '../wall/types';
import { describeDampRoom, describeSummerMould, describeSurfaceMould } from './describeMould';
import { describePosition, listLayerNames } from './describePosition';
import { describeWater } from './describeWater';
import { fillTemplate, joinSentences } from './segments';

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
  const layerNames = listLayerNames(input.layers, catalog, localizer);
  const findings: Finding[] = [];
  if (dampRoom) {
    findings.push(lead => [describeDampRoom(lead, dampRoom, localizer)]);
  } else if (!result.mouldOk) {
    findings.push(lead => [describeSurfaceMould(lead, result, localizer)]);
  }
  if (summerMould) {
    const position = describePosition(summerMould, layerNames, localizer);
    findings.push(lead => [describeSummerMould(lead, summerMould, position, localizer)]);
  }
  if (result.condensationInterfaces.length > 0) {
    findings.push(lead => describeWater(lead, result, layerNames, localizer));
  }
  if (findings.length === 0) {
    findings.push(lead => [fillTemplate(localizer.t(`verdict.reason.safe.${input.kind}`), { lead })]);
  }
  return findings;
}

/** The verdict's reason in a homeowner's words, with the materials and main figures emphasised. */
export function describeReason(
  wall: Wall,
  assessment: Assessment,
  catalog: MaterialCatalog,
  localizer: Localizer,
): TextSegment[] {
  const { t } = localizer;
  const sentences = listFindings(assessment, catalog, localizer).flatMap((describeFinding, index) =>
    describeFinding(index === 0 ? describeLocationLead(wall.location, localizer) : t('verdict.lead.further')),
  );
  if (assessment.result.verdict === 'Acceptable') {
    sentences.push([{ text: t('verdict.reason.surfacePasses') }]);
  }
  if (wall.climateOverride) {
    sentences.push([{ text: t('verdict.reason.ownClimate') }]);
  }
  return joinSentences(sentences);
}
