import type { Fix, SafetyMargin, WallInput } from '../calculation';
import type { Localizer } from '../i18n/types';
import type { MaterialCatalog } from '../material/types';
import { type Assessment, getAssessment } from '../wall/assessment';
import type { Wall } from '../wall/types';
import { createClimateSection, createRoomSection } from './createConditions';
import { createKeyFigures } from './createKeyFigures';
import { createLayerTable } from './createLayerTable';
import { createMonthTable } from './createMonthTable';
import { describeFix, describeMissingFix } from './describeFix';
import { describeNotes, describeOmissions } from './describeNote';
import { describeReason } from './describeReason';
import { describeSafetyMargin } from './describeSafetyMargin';
import { describeSummary } from './describeSummary';
import { formatUValueLabel, SEPARATOR } from './formatFigures';
import type { Report, ReportFix, Section } from './types';

type ReportOptions = {
  wall: Wall;
  catalog: MaterialCatalog;
  fixes: Fix[];
  margin: SafetyMargin;
  localizer: Localizer;
  now: Date;
  /** From `searchFixFindings`. It is named when the wall is at risk and `fixes` is empty. */
  maxPassingRh?: number | null;
};

const METHOD_PARAGRAPHS = ['standards', 'humidityClasses', 'limits', 'disclaimer'] as const;

function createReportFix(
  fix: Fix,
  input: WallInput,
  catalog: MaterialCatalog,
  localizer: Localizer,
): ReportFix {
  const { verdict, uValue } = fix.result;
  const outcome = [
    localizer.t(`verdict.name.${verdict}`),
    describeSummary(fix.result, localizer),
    formatUValueLabel(uValue, localizer),
  ].join(SEPARATOR);
  return { ...describeFix(fix, input.layers, catalog, localizer), verdict, outcome };
}

function createFixSection({ input, result }: Assessment, options: ReportOptions): Report['fixes'] {
  const { fixes, catalog, localizer, maxPassingRh = null } = options;
  const section = {
    title: localizer.t('report.fixes.title'),
    items: fixes.map(fix => createReportFix(fix, input, catalog, localizer)),
  };
  if (result.verdict !== 'AtRisk' || fixes.length > 0) {
    return section;
  }
  const { title, detail } = describeMissingFix(maxPassingRh, localizer);
  return { ...section, emptyText: `${title}. ${detail}`.trim() };
}

function createMargin(margin: SafetyMargin, assessment: Assessment, localizer: Localizer): Report['margin'] {
  const { title, warning, humidity, colderYear, summer } = describeSafetyMargin(
    margin,
    assessment,
    localizer,
  );
  const text = [warning, humidity, colderYear, summer].filter(sentence => sentence !== null).join(' ');
  return { title, text, isMarginal: margin.isMarginal };
}

export function createMethodSection({ t }: Localizer): Section<string> {
  return { title: t('report.method.title'), items: METHOD_PARAGRAPHS.map(id => t(`report.method.${id}`)) };
}

/** The one model that the text report and the PDF read. Throws when `getAssessment` gives null for the wall. */
export function createReport(options: ReportOptions): Report {
  const { wall, catalog, localizer, now } = options;
  const { t } = localizer;
  const assessment = getAssessment(wall, catalog);
  if (!assessment) {
    throw new Error(`The layers of wall "${wall.id}" cannot be assessed`);
  }
  const { result } = assessment;
  const { cautions, notes } = describeNotes(assessment, catalog, localizer);
  return {
    title: wall.name,
    subtitle: t('report.subtitle') + SEPARATOR + t(`catalog.kind.${wall.kind}`),
    date: localizer.formatDate(now.toISOString()),
    verdict: result.verdict,
    verdictName: t(`verdict.name.${result.verdict}`),
    reason: describeReason(wall, assessment, catalog, localizer),
    cautions,
    margin: createMargin(options.margin, assessment, localizer),
    keyFigures: { title: t('report.figure.title'), items: createKeyFigures(wall, result, localizer) },
    layerTable: createLayerTable(wall, assessment, catalog, localizer),
    climate: createClimateSection(wall, localizer),
    room: createRoomSection(wall, result, localizer),
    monthTable: createMonthTable(result, localizer),
    fixes: createFixSection(assessment, options),
    notes: { title: t('report.notes'), items: notes },
    omissions: describeOmissions(localizer),
    method: createMethodSection(localizer),
  };
}
