import type { Material } from '../material/types';

/** The thermal conductivity of softwood studs and rafters, in W/(m·K). */
export const TIMBER_LAMBDA = 0.13;

/** A sheet has no depth for studs, and a ventilated air layer is left out of the calculation. */
export function canHaveFraming(material: Material): boolean {
  return material.kind === 'solid' || material.kind === 'air';
}
