import type { Verdict } from '../calculation';
import type { TextSegment } from '../i18n/types';

/** Neighbouring columns can share a label and differ in their unit, such as °C and %. */
export type TableColumn = { id: string; label: string; unit: string };

export type TableRow = {
  label: string;
  /** One for each column, without the unit. `EMPTY_CELL` where a figure does not apply. */
  cells: string[];
  /** Such as "15 % timber" or "not counted". */
  remarks: string[];
};

export type Table = {
  title: string;
  /** The heading of the row labels. */
  rowHeading: string;
  columns: TableColumn[];
  rows: TableRow[];
  footnotes: string[];
};

export type KeyFigure = {
  id: 'uValue' | 'mould' | 'water' | 'heatLoss' | 'thickness' | 'uValueTarget';
  label: string;
  value: string;
  /** Empty when `value` is a word. */
  unit: string;
  detail: string;
  /** Set on the figures that decide the verdict. */
  isPassing?: boolean;
  /** The limits of a reference value, which a report prints with it. */
  caveat?: string;
};

export type Fact = { label: string; value: string };
export type Section<Item> = { title: string; items: Item[] };

export type FixDescription = { title: string; detail: string };
/** `outcome` is the verdict and the figures once the fix is applied. */
export type ReportFix = FixDescription & { verdict: Verdict; outcome: string };

/** Ready-formatted text in one language and unit system. A section without items is left out by its reader. */
export type Report = {
  /** The wall's name. */
  title: string;
  /** "Condensation and mould check · Wall" */
  subtitle: string;
  date: string;
  verdict: Verdict;
  verdictName: string;
  reason: TextSegment[];
  cautions: string[];
  /** Its title is "Only just passes" when `isMarginal` is true. */
  margin: { title: string; text: string; isMarginal: boolean };
  keyFigures: Section<KeyFigure>;
  layerTable: Table;
  climate: Section<Fact>;
  room: Section<Fact>;
  monthTable: Table;
  /** `emptyText` is set when the wall is at risk and no fix was found. */
  fixes: Section<ReportFix> & { emptyText?: string };
  /** The notes that are not cautions. */
  notes: Section<string>;
  omissions: Section<string>;
  method: Section<string>;
};

export type ComparisonCell = {
  /** Without the unit. */
  value: string;
  /** Such as "needs 0.78". */
  detail?: string;
  /** Set on a figure that puts its wall at risk, and on the best figure of a row. */
  rating?: 'failing' | 'best';
};

export type ComparisonRow = {
  id: 'verdict' | 'uValue' | 'thickness' | 'water' | 'fRsi' | 'heatLoss' | 'saving';
  label: string;
  unit: string;
  /** One for each wall. */
  cells: ComparisonCell[];
};

export type Comparison = {
  title: string;
  /**
   * `role` is "Existing" for the first wall, and "Proposed" or "Proposal 2" for the others. `verdict` is null
   * for a wall that cannot be calculated, such as one without layers.
   */
  walls: { id: string; name: string; role: string; verdict: Verdict | null }[];
  rows: ComparisonRow[];
  /** Differences other than the build-up, which make the figures less comparable. */
  notices: string[];
};
