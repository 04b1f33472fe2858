import type { MaterialCategory, WallLayer } from '../../calculation/types';
import type { HatchName } from './hatches';
import type { PaletteName } from './palette';

export type MaterialIdentity = Pick<WallLayer, 'materialId' | 'category'> & { woodBased?: boolean };
type MaterialStyle = readonly [PaletteName, HatchName];

const CATEGORY_STYLES: Record<MaterialCategory, MaterialStyle> = {
  masonry: ['brick', 'brick'],
  concrete: ['concrete', 'aggregate'],
  plaster: ['plaster', 'dots'],
  board: ['gypsum', 'diagonal'],
  timber: ['softwood', 'grain'],
  // Neutral, since a custom insulation can be made of anything.
  insulation: ['mineralBoard', 'loops'],
  membrane: ['retarder', 'dashes'],
  finish: ['paint', 'film'],
  cladding: ['cement', 'laps'],
  air: ['air', 'air'],
};

const WOOD_BASED_STYLES: Partial<Record<MaterialCategory, MaterialStyle>> = {
  board: ['softwood', 'strands'],
  insulation: ['woodFibre', 'fibre'],
  finish: ['softwood', 'grain'],
  cladding: ['softwood', 'laps'],
};

/** The built-in materials that differ from the style of their category. */
const MATERIAL_STYLES = new Map<string, MaterialStyle>(
  Object.entries<MaterialStyle>({
    clinker_brick: ['clinker', 'brick'],
    perforated_brick: ['brick', 'block'],
    lightweight_clay_block: ['terracotta', 'block'],
    sand_lime_brick: ['sandLime', 'brick'],
    aerated_concrete: ['aerated', 'pores'],
    aerated_concrete_legacy: ['cement', 'pores'],
    concrete_block: ['concrete', 'block'],
    sandstone: ['sandstone', 'stone'],
    limestone: ['limestone', 'stone'],
    granite: ['granite', 'stone'],
    adobe: ['earth', 'brick'],
    plain_concrete: ['cement', 'aggregate'],
    lightweight_concrete: ['concrete', 'pores'],
    gypsum_plaster: ['gypsum', 'dots'],
    lime_cement_render: ['limestone', 'dots'],
    cement_render: ['cement', 'dots'],
    clay_plaster: ['earth', 'dots'],
    insulating_plaster: ['plaster', 'pores'],
    etics_base_coat: ['concrete', 'dots'],
    synthetic_render: ['urethane', 'dots'],
    gypsum_fibre_board: ['gypsum', 'fibre'],
    plywood: ['sandstone', 'grain'],
    particleboard: ['woodFibre', 'dots'],
    wood_wool_board: ['limestone', 'fibre'],
    hardwood: ['hardwood', 'grain'],
    stone_wool: ['stoneWool', 'loops'],
    glass_wool: ['glassWool', 'loops'],
    eps: ['polystyrene', 'cells'],
    eps_graphite: ['graphite', 'cells'],
    xps: ['extruded', 'cross'],
    pir: ['urethane', 'cross'],
    phenolic_foam: ['phenolic', 'cross'],
    spray_foam_open_cell: ['glassWool', 'pores'],
    spray_foam_closed_cell: ['urethane', 'cells'],
    cellulose: ['cellulose', 'fibre'],
    hemp: ['plantFibre', 'loops'],
    straw_bale: ['stoneWool', 'strands'],
    calcium_silicate: ['mineralBoard', 'cross'],
    mineral_foam: ['mineralBoard', 'pores'],
    cellular_glass: ['graphite', 'cross'],
    cork: ['hardwood', 'pores'],
    aerogel: ['polystyrene', 'loops'],
    aluminium_barrier: ['metal', 'dashes'],
    kraft_paper: ['paper', 'dashes'],
    breather_membrane: ['breather', 'dashes'],
    bitumen_membrane: ['roofing', 'dashes'],
    epdm_membrane: ['roofing', 'film'],
    pvc_membrane: ['breather', 'film'],
    ceramic_tile: ['ceramic', 'tile'],
    vinyl_wallpaper: ['paint', 'dashes'],
    steel_sheet: ['metal', 'film'],
    clay_roof_tile: ['brick', 'laps'],
    vinyl_siding: ['polystyrene', 'laps'],
    air_ventilated: ['air', 'arrows'],
  }),
);

export function getMaterialStyle({ materialId, category, woodBased }: MaterialIdentity): MaterialStyle {
  const woodBasedStyle = woodBased ? WOOD_BASED_STYLES[category] : undefined;
  return MATERIAL_STYLES.get(materialId) ?? woodBasedStyle ?? CATEGORY_STYLES[category];
}
