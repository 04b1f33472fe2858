import { MIN_SD_M } from '../calculation/mesh';
import type { Quantity, UnitSystem } from './types';

export type Unit = {
  symbol: string;
  /** Other spellings that a field accepts after the number. */
  aliases: string[];
  fromSi(value: number): number;
  toSi(value: number): number;
  decimals: number;
  /** Small values get more decimals, until this many digits show. 0 where zero is no special value. */
  significantDigits: number;
  /** True keeps trailing zeros up to `decimals`. */
  isPadded: boolean;
  /** Decimals in an input field, where they exceed `decimals`. */
  inputDecimals?: number;
  /** True shows a whole number of sixteenths unrounded, such as 7/16 in as 0.4375. */
  hasExactSixteenths?: boolean;
};

const MM_PER_INCH = 25.4;
const M_PER_INCH = MM_PER_INCH / 1000;
const M_PER_FOOT = 0.3048;
/** 1 Btu/(h·ft²·°F) in W/(m²·K). */
const US_U_VALUE = 5.678263;
/** The permeance in perms of sd = 1 m: δ0 = 2e-10 kg/(m·s·Pa) over 1 perm = 5.72135e-11 kg/(m²·s·Pa). */
const PERMS_AT_UNIT_SD = 2e-10 / 5.72135e-11;

type Conversion = Pick<Unit, 'fromSi' | 'toSi'>;

function createLinearConversion(siPerUnit: number): Conversion {
  return { fromSi: value => value / siPerUnit, toSi: value => value * siPerUnit };
}

/** A smaller value counts as `minSiValue`, which keeps the permeance of sd = 0 finite. */
function createReciprocalConversion(product: number, minSiValue = 0): Conversion {
  return { fromSi: value => product / Math.max(value, minSiValue), toSi: value => product / value };
}

function createUnit(symbol: string, decimals: number, properties: Partial<Unit> = {}): Unit {
  const defaults = { aliases: [], significantDigits: 1, isPadded: false, ...createLinearConversion(1) };
  return { ...defaults, symbol, decimals, ...properties };
}

function shareUnit(unit: Unit): Record<UnitSystem, Unit> {
  return { metric: unit, us: unit };
}

const MILLIMETRE = createUnit('mm', 1, { significantDigits: 3 });

export const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  thickness: {
    metric: MILLIMETRE,
    us: createUnit('in', 2, {
      ...createLinearConversion(MM_PER_INCH),
      significantDigits: 2,
      hasExactSixteenths: true,
      aliases: ['"', 'inch', 'inches', 'Zoll', 'țoli'],
    }),
  },
  sheetThickness: {
    metric: MILLIMETRE,
    us: createUnit('mil', 0, createLinearConversion(MM_PER_INCH / 1000)),
  },
  temperature: {
    metric: createUnit('°C', 1, { significantDigits: 0, aliases: ['°', 'C'] }),
    us: createUnit('°F', 1, {
      fromSi: value => value * 1.8 + 32,
      toSi: value => (value - 32) / 1.8,
      significantDigits: 0,
      aliases: ['°', 'F'],
    }),
  },
  temperatureDifference: {
    metric: createUnit('K', 1),
    us: createUnit('°F', 1, createLinearConversion(1 / 1.8)),
  },
  elevation: {
    metric: createUnit('m', 0, { significantDigits: 0 }),
    us: createUnit('ft', 0, {
      ...createLinearConversion(M_PER_FOOT),
      significantDigits: 0,
      aliases: ["'", 'feet'],
    }),
  },
  uValue: {
    metric: createUnit('W/m²K', 2, { isPadded: true }),
    us: createUnit('Btu/h·ft²·°F', 3, { ...createLinearConversion(US_U_VALUE), isPadded: true }),
  },
  resistance: {
    metric: createUnit('m²K/W', 2, { isPadded: true }),
    us: createUnit('h·ft²·°F/Btu', 1, createLinearConversion(1 / US_U_VALUE)),
  },
  lambda: {
    metric: createUnit('W/mK', 2, { significantDigits: 3 }),
    us: createUnit('R/in', 2, {
      ...createReciprocalConversion(M_PER_INCH * US_U_VALUE),
      significantDigits: 2,
      aliases: ['/in', '/inch', 'per inch'],
    }),
  },
  mu: {
    metric: createUnit('', 1),
    us: createUnit('perm-in', 0, {
      ...createReciprocalConversion(PERMS_AT_UNIT_SD / M_PER_INCH),
      significantDigits: 3,
      aliases: ['perm-inch'],
    }),
  },
  sd: {
    metric: createUnit('m', 1, { significantDigits: 3 }),
    us: createUnit('perm', 1, {
      ...createReciprocalConversion(PERMS_AT_UNIT_SD, MIN_SD_M),
      significantDigits: 2,
      aliases: ['perms'],
    }),
  },
  density: {
    metric: createUnit('kg/m³', 0),
    us: createUnit('lb/ft³', 1, {
      ...createLinearConversion(16.018463),
      significantDigits: 2,
      aliases: ['pcf'],
    }),
  },
  water: {
    metric: createUnit('g/m²', 0),
    us: createUnit('oz/ft²', 2, { ...createLinearConversion(305.15173), significantDigits: 2 }),
  },
  heatLoss: {
    metric: createUnit('kWh/m²', 0, { significantDigits: 2 }),
    us: createUnit('kBtu/ft²', 0, { ...createLinearConversion(3.154591), significantDigits: 2 }),
  },
  percentage: shareUnit(createUnit('%', 0, { fromSi: value => value * 100, toSi: value => value / 100 })),
  factor: shareUnit(createUnit('', 2, { isPadded: true })),
  coordinate: shareUnit(createUnit('°', 2, { significantDigits: 0, isPadded: true, inputDecimals: 4 })),
  count: shareUnit(createUnit('', 0)),
};

/** Further units that a thickness field reads. */
export const EXTRA_THICKNESS_UNITS: Unit[] = [
  createUnit('cm', 3, createLinearConversion(10)),
  createUnit('m', 5, createLinearConversion(1000)),
  createUnit('ft', 5, { ...createLinearConversion(12 * MM_PER_INCH), aliases: ["'"] }),
  UNITS.sheetThickness.us,
];
