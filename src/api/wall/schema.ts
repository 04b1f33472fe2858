import { z } from 'zod';
import { MAX_LAYER_COUNT } from '../calculation';
import { MONTH_COUNT } from '../calculation/calendar';
import type { ClimateMonth } from '../calculation/types';
import { createRangeSchema, idSchema, nameSchema, timestampSchema } from '../storage/fieldSchemas';
import { LIMITS, THICKNESS_LIMITS_MM, type Range } from './limits';
import { ROOM_TYPES } from './roomTypes';
import { TEMPLATE_IDS } from './templates';
import type { Wall } from './types';

/** Bundled figures can lie outside `LIMITS`: the Dead Sea shore, or an Arctic cell corrected to 5,000 m. */
const BUNDLED_LIMITS = {
  elevationM: { min: -500, max: 9000 },
  outdoorTempC: { min: -100, max: 70 },
  outdoorRh: { min: 0.01, max: 1 },
} satisfies Record<string, Range>;

/** Spans all material kinds, since a wall is validated without the catalog that gives a layer's kind. */
const ANY_THICKNESS_MM: Range = {
  min: THICKNESS_LIMITS_MM.sheet.min,
  max: THICKNESS_LIMITS_MM.solid.max,
};

function createClimateSchema(limits: { outdoorTempC: Range; outdoorRh: Range }): z.ZodType<ClimateMonth[]> {
  const monthSchema = z.object({
    month: z.number(),
    tempC: createRangeSchema(limits.outdoorTempC),
    rh: createRangeSchema(limits.outdoorRh),
  });
  return z
    .array(monthSchema)
    .length(MONTH_COUNT)
    .refine(months => months.every(({ month }, index) => month === index + 1), 'Expected months 1 to 12');
}

const framingSchema = z.object({
  areaFraction: createRangeSchema(LIMITS.framingFraction),
  lambda: createRangeSchema(LIMITS.lambda),
  dimensions: z
    .object({
      widthMm: createRangeSchema(LIMITS.framingWidthMm),
      spacingMm: createRangeSchema(LIMITS.framingSpacingMm),
    })
    .optional(),
});

const layerSchema = z.object({
  id: idSchema,
  materialId: idSchema,
  thicknessMm: createRangeSchema(ANY_THICKNESS_MM),
  lambdaOverride: createRangeSchema(LIMITS.lambda).optional(),
  muOverride: createRangeSchema(LIMITS.mu).optional(),
  sdOverride: createRangeSchema(LIMITS.sdM).optional(),
  framing: framingSchema.optional(),
  fixType: z.enum(['vapourRetarder', 'insulation', 'barrierRemoval', 'thinnerInsulation']).optional(),
});

const locationShape = {
  source: z.enum(['location', 'coords', 'city']),
  lat: createRangeSchema(LIMITS.lat),
  lon: createRangeSchema(LIMITS.lon),
  cityId: idSchema.optional(),
  isConfirmed: z.boolean(),
  monthly: createClimateSchema(BUNDLED_LIMITS),
};

const locationSchema = z.discriminatedUnion('isElevationEntered', [
  z.object({
    ...locationShape,
    isElevationEntered: z.literal(true),
    elevationM: createRangeSchema(LIMITS.elevationM),
  }),
  z.object({
    ...locationShape,
    isElevationEntered: z.literal(false),
    elevationM: createRangeSchema(BUNDLED_LIMITS.elevationM),
  }),
]);

const roomSchema = z.object({
  typeId: z.enum(ROOM_TYPES.map(({ id }) => id)),
  tempC: createRangeSchema(LIMITS.roomTempC),
  isTempEntered: z.boolean(),
  measuredRh: createRangeSchema(LIMITS.measuredRh).optional(),
});

const uValueTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reference'), referenceId: idSchema }),
  z.object({ kind: z.literal('custom'), uValue: createRangeSchema(LIMITS.uValueTarget) }),
]);

/** Accepts build-ups that cannot be assessed yet, such as one with no layers: the editor explains those. */
export const wallSchema: z.ZodType<Wall> = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['wall', 'roof']),
  templateId: z.enum(TEMPLATE_IDS).optional(),
  location: locationSchema,
  climateOverride: createClimateSchema(LIMITS).optional(),
  room: roomSchema,
  uValueTarget: uValueTargetSchema.optional(),
  layers: z
    .array(layerSchema)
    .max(MAX_LAYER_COUNT)
    .refine(
      layers => new Set(layers.map(({ id }) => id)).size === layers.length,
      'Expected unique layer ids',
    ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
