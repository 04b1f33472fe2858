import type { WallKind } from '../calculation/types';
import type { catalog } from '../i18n/en/catalog';
import { UNITS } from '../units/quantities';
import type { Wall } from './types';

type UValueReference = {
  /** `catalog.uValueReference.<id>` is its dated name, and `catalog.uValueReferenceNote.<id>` its caveat. */
  id: keyof typeof catalog.uValueReference;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** In W/(m²·K). */
  uValues: Record<WallKind, number>;
};

/** The IECC states U-factors in Btu/(h·ft²·°F). Rounded to two metric decimals, they would be too lenient. */
function convertUFactors(wall: number, roof: number): UValueReference['uValues'] {
  return { wall: UNITS.uValue.us.toSi(wall), roof: UNITS.uValue.us.toSi(roof) };
}

/** Values for orientation. Meeting one is not proof of compliance. */
export const U_VALUE_REFERENCES: readonly UValueReference[] = [
  { id: 'germanyGeg', countryCode: 'DE', uValues: { wall: 0.24, roof: 0.24 } },
  { id: 'germanyBeg', countryCode: 'DE', uValues: { wall: 0.2, roof: 0.14 } },
  { id: 'austriaOib', countryCode: 'AT', uValues: { wall: 0.35, roof: 0.2 } },
  { id: 'romaniaRenovation', countryCode: 'RO', uValues: { wall: 0.33, roof: 0.2 } },
  { id: 'romaniaNew', countryCode: 'RO', uValues: { wall: 0.25, roof: 0.15 } },
  { id: 'englandPartL', countryCode: 'GB', uValues: { wall: 0.18, roof: 0.15 } },
  { id: 'usZones4To8', countryCode: 'US', uValues: convertUFactors(0.045, 0.024) },
  { id: 'usZone3', countryCode: 'US', uValues: convertUFactors(0.06, 0.026) },
];

/** All references, those of `countryCode` first. */
export function listUValueReferences(countryCode: string | null): UValueReference[] {
  return [
    ...U_VALUE_REFERENCES.filter(reference => reference.countryCode === countryCode),
    ...U_VALUE_REFERENCES.filter(reference => reference.countryCode !== countryCode),
  ];
}

/** The wall's target in W/(m²·K). Null without a target, or with an unknown reference from an import. */
export function getTargetUValue({ kind, uValueTarget }: Wall): number | null {
  if (!uValueTarget) {
    return null;
  }
  if (uValueTarget.kind === 'custom') {
    return uValueTarget.uValue;
  }
  return U_VALUE_REFERENCES.find(({ id }) => id === uValueTarget.referenceId)?.uValues[kind] ?? null;
}
