import { findMainInsulationIndex, hasSealedTimber, isInsideMasonry } from './buildUp';
import { isSheetOrMembrane } from './layers';
import type { CondensationZone, NoteCode, WallLayer } from './types';

/** Notes that qualify the verdict. They are shown beside it. */
export const CAUTION_NOTES: NoteCode[] = ['capillaryActive', 'insideInsulation', 'sealedTimber'];

/** More water than this can run off a surface that does not absorb it. */
export const RUN_OFF_GM2 = 200;

function canRunOff(layers: WallLayer[], zone: CondensationZone): boolean {
  return (
    zone.maxAccumGm2 > RUN_OFF_GM2 &&
    (isSheetOrMembrane(layers[zone.innerLayerIndex]) || isSheetOrMembrane(layers[zone.outerLayerIndex]))
  );
}

export function listNotes(
  countedLayers: WallLayer[],
  zones: CondensationZone[],
  hasAirConditioning: boolean,
): NoteCode[] {
  const notes: NoteCode[] = [];
  if (zones.length > 0 && countedLayers.some(layer => layer.capillaryActive)) {
    notes.push('capillaryActive');
  }
  const insulationIndex = findMainInsulationIndex(countedLayers);
  if (insulationIndex !== -1 && isInsideMasonry(countedLayers, insulationIndex)) {
    notes.push('insideInsulation');
  }
  if (hasSealedTimber(countedLayers)) {
    notes.push('sealedTimber');
  }
  if (zones.some(zone => canRunOff(countedLayers, zone))) {
    notes.push('waterRunOff');
  }
  if (hasAirConditioning) {
    notes.push('airConditioned');
  }
  return notes;
}
