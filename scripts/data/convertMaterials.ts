import { z } from 'zod';
import { MATERIAL_CATEGORIES } from '../../src/api/material/categories';
import type { BuiltInMaterial } from '../../src/api/material/types';
import { numberField, readCsv } from './readCsv';

const flagField = z.enum(['yes', 'no']).transform(flag => flag === 'yes');

const commonRowSchema = z.object({
  id: z.string().min(1),
  name_en: z.string().min(1),
  name_de: z.string().min(1),
  name_ro: z.string().min(1),
  category: z.enum(MATERIAL_CATEGORIES),
  density: z.union([numberField, z.literal('').transform(() => undefined)]),
  default_thickness_mm: numberField,
  capillary_active: flagField,
  wood_based: flagField,
});

const rowSchema = z.discriminatedUnion('kind', [
  commonRowSchema.extend({ kind: z.literal('solid'), lambda: numberField, mu: numberField }),
  commonRowSchema.extend({ kind: z.literal('sheet'), sd_m: numberField }),
  commonRowSchema.extend({ kind: z.enum(['air', 'ventilated_air']) }),
]);

function convertRow(row: z.output<typeof rowSchema>): BuiltInMaterial {
  const common = {
    id: row.id,
    builtIn: true as const,
    names: { en: row.name_en, de: row.name_de, ro: row.name_ro },
    category: row.category,
    density: row.density,
    defaultThicknessMm: row.default_thickness_mm,
    capillaryActive: row.capillary_active,
    woodBased: row.wood_based,
  };
  switch (row.kind) {
    case 'solid':
      return { ...common, kind: 'solid', lambda: row.lambda, mu: row.mu };
    case 'sheet':
      return { ...common, kind: 'sheet', sdM: row.sd_m };
    case 'air':
      return { ...common, kind: 'air' };
    case 'ventilated_air':
      return { ...common, kind: 'ventilatedAir' };
  }
}

export function convertMaterials(filePath: string): BuiltInMaterial[] {
  return readCsv(filePath, rowSchema).map(convertRow);
}
