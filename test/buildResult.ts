import { assessWall, type ClimateMonth, type Result, type Room } from '../src/api/calculation';
import { MONTHS } from '../src/api/calculation/calendar';
import { buildInput } from './builders';

/** The result of `buildInput(options)`, with the properties of `room` replacing those of its room. */
export function buildResult(options: Parameters<typeof buildInput>[0], room: Partial<Room> = {}): Result {
  const input = buildInput(options);
  return assessWall({ ...input, room: { ...input.room, ...room } });
}

export function createConstantClimate(tempC: number, rh: number): ClimateMonth[] {
  return MONTHS.map(month => ({ month, tempC, rh }));
}
