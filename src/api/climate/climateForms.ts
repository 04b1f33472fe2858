import { z } from 'zod';
import { MONTH_COUNT } from '../calculation/calendar';
import type { ClimateMonth } from '../calculation/types';
import { parseCoordinatePair } from '../units/parseCoordinates';
import { createOptionalSchema, createQuantitySchema } from '../units/quantitySchema';
import type { QuantityFormatter } from '../units/types';
import { LIMITS } from '../wall/limits';
import type { Wall, WallLocation } from '../wall/types';
import type { ClimateQuery } from './types';

export type CoordinatesFormValues = { lat: string; lon: string; elevationM: string };
export type OwnClimateFormValues = { months: { tempC: string; rh: string }[] };

export function getCoordinatesFormValues(
  { lat, lon, elevationM, isElevationEntered }: WallLocation,
  { formatInput }: QuantityFormatter,
): CoordinatesFormValues {
  return {
    lat: formatInput('coordinate', lat),
    lon: formatInput('coordinate', lon),
    elevationM: isElevationEntered ? formatInput('elevation', elevationM) : '',
  };
}

/** The text of both coordinate fields when `text` holds a pair, otherwise null. */
export function splitCoordinatePair(
  text: string,
  { formatInput }: QuantityFormatter,
): Pick<CoordinatesFormValues, 'lat' | 'lon'> | null {
  const pair = parseCoordinatePair(text);
  return pair && { lat: formatInput('coordinate', pair.lat), lon: formatInput('coordinate', pair.lon) };
}

export function createCoordinatesSchema(
  location: WallLocation,
  formatter: QuantityFormatter,
): z.ZodType<ClimateQuery> {
  const enteredElevationM = location.isElevationEntered ? location.elevationM : undefined;
  return z.object({
    lat: createQuantitySchema({ quantity: 'coordinate', range: LIMITS.lat }, formatter),
    lon: createQuantitySchema({ quantity: 'coordinate', range: LIMITS.lon }, formatter),
    elevationM: createOptionalSchema(
      createQuantitySchema(
        { quantity: 'elevation', range: LIMITS.elevationM, initialValue: enteredElevationM },
        formatter,
      ),
    ),
  });
}

export function getOwnClimateFormValues(
  monthly: ClimateMonth[],
  { formatInput }: QuantityFormatter,
): OwnClimateFormValues {
  return {
    months: monthly.map(({ tempC, rh }) => ({
      tempC: formatInput('temperature', tempC),
      rh: formatInput('percentage', rh),
    })),
  };
}

/** The wall's own figures, or else the bundled ones rounded to 0.1 degree and 1 %, as they are displayed. */
export function getEditableClimate(
  { climateOverride, location }: Wall,
  { toDisplayValue, fromDisplayValue }: QuantityFormatter,
): ClimateMonth[] {
  return (
    climateOverride ??
    location.monthly.map(({ month, tempC, rh }) => ({
      month,
      tempC: fromDisplayValue('temperature', Math.round(toDisplayValue('temperature', tempC) * 10) / 10),
      rh: Math.round(rh * 100) / 100,
    }))
  );
}

/** `climateOverride` holds the figures being edited, if the wall has its own already. */
export function createOwnClimateSchema(
  climateOverride: ClimateMonth[] | undefined,
  formatter: QuantityFormatter,
): z.ZodType<ClimateMonth[]> {
  function createMonthSchema(monthIndex: number): z.ZodType<ClimateMonth> {
    const { tempC, rh } = climateOverride?.[monthIndex] ?? {};
    return z.object({
      month: z.number().default(monthIndex + 1),
      tempC: createQuantitySchema(
        { quantity: 'temperature', range: LIMITS.outdoorTempC, initialValue: tempC },
        formatter,
      ),
      rh: createQuantitySchema(
        { quantity: 'percentage', range: LIMITS.outdoorRh, initialValue: rh },
        formatter,
      ),
    });
  }
  const laterMonthSchemas = Array.from({ length: MONTH_COUNT - 1 }, (_, index) =>
    createMonthSchema(index + 1),
  );
  return z
    .object({ months: z.tuple([createMonthSchema(0), ...laterMonthSchemas]) })
    .transform(({ months }) => months);
}
