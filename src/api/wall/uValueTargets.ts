import type { WallKind } from '../calculation/types';
import type { catalog } from '../i18n/en/catalog';
import type { Wall } from './types';

type UValueReference = {
  /** `catalog.uValueReference.<id>` is its dated name, and `catalog.uValueReferenceNote.<id>` its caveat. */
  id: keyof typeof catalog.uValueReference;
  /** In W/(m²·K). */
  uValues: Record<WallKind, number>;
};

/** Values for orientation. Meeting one is not proof of compliance. */
export const U_VALUE_REFERENCES: readonly UValueReference[] = [
  { id: 'germanyGeg', uValues: { wall: 0.24, roof: 0.24 } },
  { id: 'germanyBeg', uValues: { wall: 0.2, roof: 0.14 } },
  { id: 'austriaOib', uValues: { wall: 0.35, roof: 0.2 } },
  { id: 'romaniaRenovation', uValues: { wall: 0.33, roof: 0.2 } },
  { id: 'romaniaNew', uValues: { wall: 0.25, roof: 0.15 } },
  { id: 'englandPartL', uValues: { wall: 0.18, roof: 0.15 } },
  { id: 'usZones4To8', uValues: { wall: 0.26, roof: 0.14 } },
  { id: 'usZone3', uValues: { wall: 0.34, roof: 0.15 } },
];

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
