import type { Range } from '../wall/limits';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Every kind of number that the app shows or reads, with its stored unit. */
export type Quantity =
  | 'thickness' // mm
  | 'sheetThickness' // mm
  | 'temperature' // °C
  | 'temperatureDifference' // K
  | 'elevation' // m
  | 'uValue' // W/(m²·K)
  | 'resistance' // m²·K/W
  | 'lambda' // W/(m·K)
  | 'mu' // dimensionless
  | 'sd' // m
  | 'density' // kg/m³
  | 'water' // g/m²
  | 'heatLoss' // kWh/m² per year
  | 'percentage' // 0 to 1
  | 'factor' // dimensionless, such as fRsi
  | 'coordinate' // degrees
  | 'count';

export type ParseResult = { isValid: true; value: number } | { isValid: false; message: string };

/** Converts between stored SI values and text, in one language and unit system. */
export type QuantityFormatter = {
  /** "12.5". `fixedDecimals` replaces the quantity's own precision, as in a table column. */
  formatValue(quantity: Quantity, value: number, fixedDecimals?: number): string;
  /** "mm"; empty for a dimensionless quantity. */
  getUnit(quantity: Quantity): string;
  /** "12.5 mm", with a no-break space. A trace of water gives "less than 1 g/m²". */
  formatQuantity(quantity: Quantity, value: number, fixedDecimals?: number): string;
  /** "R 3.03 m²K/W", or "R-17.2" in US units. */
  formatResistance(resistance: number): string;
  /** The text of an input field: ungrouped, and never ambiguous to `parseQuantity`. */
  formatInput(quantity: Quantity, value: number): string;
  /** Reads typed text as an SI value within `range`, or gives the message to show beside the field. */
  parseQuantity(quantity: Quantity, text: string, range: Range): ParseResult;
  /** The number in the user's unit, for axis ticks and steps. */
  toDisplayValue(quantity: Quantity, value: number): number;
  fromDisplayValue(quantity: Quantity, displayValue: number): number;
};
