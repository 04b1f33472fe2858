import { createId } from '../createId';
import { MAX_NAME_LENGTH } from './limits';
import { createRoom } from './roomTypes';
import { createTemplateLayers, getTemplateKind } from './templates';
import type { TemplateId, Wall, WallLocation } from './types';

type NewWall = { templateId?: TemplateId; name: string; location: WallLocation };

function createIdentity(): Pick<Wall, 'id' | 'createdAt' | 'updatedAt'> {
  const now = new Date().toISOString();
  return { id: createId(), createdAt: now, updatedAt: now };
}

/** A bedroom wall with the layers of `templateId`, or with no layers. */
export function createWall({ templateId, name, location }: NewWall): Wall {
  const wall: Wall = {
    ...createIdentity(),
    name,
    kind: 'wall',
    location,
    room: createRoom('bedroom'),
    layers: [],
  };
  if (!templateId) {
    return wall;
  }
  return { ...wall, templateId, kind: getTemplateKind(templateId), layers: createTemplateLayers(templateId) };
}

/** A copy with new wall and layer ids, created now. */
export function duplicateWall(wall: Wall, name: string): Wall {
  return {
    ...wall,
    ...createIdentity(),
    name,
    layers: wall.layers.map(layer => ({ ...layer, id: createId() })),
  };
}

/** Appends a space and `suffix`, such as "(copy)", and shortens `name` to MAX_NAME_LENGTH code points in all. */
export function appendNameSuffix(name: string, suffix: string): string {
  const ending = ` ${suffix.trim()}`;
  const stem = Array.from(name)
    .slice(0, MAX_NAME_LENGTH - Array.from(ending).length)
    .join('');
  return stem.trimEnd() + ending;
}

/** Captures a name's stem, the word in its closing brackets and that word's optional number. */
const SUFFIXED_NAME = /^(.*) \(([^\s()]+)(?: (\d+))?\)$/;

/** Appends `suffix`, a word in brackets. A `name` that has it counts up: "(copy)" becomes "(copy 2)". */
export function createCopyName(name: string, suffix: string): string {
  const [, stem, word, copyNumber = '1'] = SUFFIXED_NAME.exec(name) ?? [];
  return `(${word})` === suffix
    ? appendNameSuffix(stem, `(${word} ${Number(copyNumber) + 1})`)
    : appendNameSuffix(name, suffix);
}
