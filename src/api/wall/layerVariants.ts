import type { Layer, Wall } from './types';

export function withLayerChanges(wall: Wall, layerId: string, changes: Partial<Layer>): Wall {
  return {
    ...wall,
    layers: wall.layers.map(layer => (layer.id === layerId ? { ...layer, ...changes } : layer)),
  };
}

/** True when two versions of a wall differ at most in `property` of layer `layerId`. */
export function isEqualExcept(first: Wall, second: Wall, layerId: string, property: keyof Layer): boolean {
  const serialiseWall = (wall: Wall): string =>
    JSON.stringify({ ...withLayerChanges(wall, layerId, { [property]: undefined }), updatedAt: '' });
  return serialiseWall(first) === serialiseWall(second);
}
