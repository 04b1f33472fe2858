import { z } from 'zod';
import { createRangeSchema, idSchema, nameSchema, timestampSchema } from '../storage/fieldSchemas';
import { LIMITS, THICKNESS_LIMITS_MM } from '../wall/limits';
import { MATERIAL_CATEGORIES } from './categories';
import type { CustomMaterial } from './types';

const commonShape = {
  id: idSchema,
  builtIn: z.literal(false),
  name: nameSchema,
  category: z.enum(MATERIAL_CATEGORIES),
  density: createRangeSchema(LIMITS.density).optional(),
  capillaryActive: z.boolean(),
  woodBased: z.boolean(),
  createdAt: timestampSchema,
};

export const customMaterialSchema: z.ZodType<CustomMaterial> = z.discriminatedUnion('kind', [
  z.object({
    ...commonShape,
    kind: z.literal('solid'),
    defaultThicknessMm: createRangeSchema(THICKNESS_LIMITS_MM.solid),
    lambda: createRangeSchema(LIMITS.lambda),
    mu: createRangeSchema(LIMITS.mu),
    statedSdM: createRangeSchema(LIMITS.sdM).optional(),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('sheet'),
    defaultThicknessMm: createRangeSchema(THICKNESS_LIMITS_MM.sheet),
    sdM: createRangeSchema(LIMITS.sdM),
  }),
]);
