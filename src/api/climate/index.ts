import { TILE_IMPORTS } from '../../../assets/climate';
import { createClimateLookup } from './createClimateLookup';

/** The years that the bundled monthly normals cover. */
export const CLIMATE_PERIOD = '1991–2020';

export const getClimate = createClimateLookup(async bandIndex => (await TILE_IMPORTS[bandIndex]()).default);
