import type { walls as english } from '../en/walls';
import type { RomanianTranslation } from '../translation';

export const walls: RomanianTranslation<typeof english> = {
  title: 'Elemente',
  newWall: 'Element nou',
  settings: 'Setări',
  compareWalls: 'Compară elementele',
  search: 'Căutați după nume sau loc',
  loading: 'Se încarcă mai multe elemente',
  searching: 'Se caută în elementele mai vechi',
  loadError: 'Elementele mai vechi nu au putut fi încărcate. Sunt în continuare salvate.',
  noLayers: 'Niciun strat încă',
  noVerdict: 'Verificați straturile',
  empty: {
    title: 'Niciun element încă',
    message: 'Aflați dacă un perete sau un acoperiș va face condens sau mucegai, înainte să îl închideți.',
    privacy: 'Funcționează offline. Elementele rămân pe acest dispozitiv.',
  },
  noMatch: {
    title: 'Niciun element găsit',
    message: 'Niciun nume sau loc nu conține „{{query}}”. Încercați mai puține litere.',
  },
  unreadable: {
    nothingDeleted: 'Nu s-a șters nimic.',
    walls_one: '{{count}} element nu a putut fi citit și nu apare în listă.',
    walls_few: '{{count}} elemente nu au putut fi citite și nu apar în listă.',
    walls_other: '{{count}} de elemente nu au putut fi citite și nu apar în listă.',
    materials_one: '{{count}} material propriu nu a putut fi citit.',
    materials_few: '{{count}} materiale proprii nu au putut fi citite.',
    materials_other: '{{count}} de materiale proprii nu au putut fi citite.',
    settings: 'Unele setări nu au putut fi citite, așa că se aplică valorile implicite.',
  },
  menu: 'Opțiuni pentru {{name}}',
  duplicate: 'Duplică',
  compare: 'Compară',
  export: 'Exportă acest element',
  copySuffix: '(copie)',
  duplicated: 'S-a adăugat „{{name}}”',
  delete: {
    title: 'Ștergeți „{{name}}”?',
    message:
      'Elementul și straturile lui sunt eliminate de pe acest dispozitiv. Ștergerea nu poate fi anulată.',
    confirm: 'Șterge elementul',
    done: 'S-a șters „{{name}}”',
    error: 'Elementul nu a putut fi șters. Încercați din nou.',
  },
  templates: {
    intro: 'Începeți cu alcătuirea cea mai apropiată. Puteți schimba orice strat.',
    blankWallName: 'Elementul meu',
  },
};
