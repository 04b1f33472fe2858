import type { walls as english } from '../en/walls';
import type { RomanianTranslation } from '../translation';

export const walls: RomanianTranslation<typeof english> = {
  title: 'Pereți',
  newWall: 'Perete nou',
  settings: 'Setări',
  compareWalls: 'Compară pereții',
  search: 'Caută după nume sau loc',
  loading: 'Se încarcă mai mulți pereți',
  searching: 'Se caută în pereții mai vechi',
  loadError: 'Pereții mai vechi nu au putut fi încărcați. Sunt în continuare salvați.',
  noLayers: 'Niciun strat încă',
  noVerdict: 'Verificați straturile',
  empty: {
    title: 'Niciun perete încă',
    message: 'Aflați dacă un perete sau un acoperiș va face condens sau mucegai, înainte să îl închideți.',
    privacy: 'Funcționează offline. Pereții rămân pe acest dispozitiv.',
  },
  noMatch: {
    title: 'Niciun perete găsit',
    message: 'Niciun nume sau loc nu conține „{{query}}”. Încercați mai puține litere.',
  },
  unreadable: {
    nothingDeleted: 'Nu s-a șters nimic.',
    walls_one: '{{count}} perete nu a putut fi citit și nu apare în listă.',
    walls_few: '{{count}} pereți nu au putut fi citiți și nu apar în listă.',
    walls_other: '{{count}} de pereți nu au putut fi citiți și nu apar în listă.',
    materials_one: '{{count}} material propriu nu a putut fi citit.',
    materials_few: '{{count}} materiale proprii nu au putut fi citite.',
    materials_other: '{{count}} de materiale proprii nu au putut fi citite.',
    settings: 'Unele setări nu au putut fi citite, așa că se aplică valorile implicite.',
  },
  menu: 'Opțiuni pentru {{name}}',
  duplicate: 'Duplică',
  compare: 'Compară',
  export: 'Exportă acest perete',
  copySuffix: '(copie)',
  duplicated: 'S-a adăugat „{{name}}”',
  delete: {
    title: 'Ștergeți „{{name}}”?',
    message:
      'Peretele și straturile lui sunt eliminate de pe acest dispozitiv. Ștergerea nu poate fi anulată.',
    confirm: 'Șterge peretele',
    done: 'S-a șters „{{name}}”',
    error: 'Peretele nu a putut fi șters. Încercați din nou.',
  },
  templates: {
    intro: 'Începeți cu alcătuirea cea mai apropiată. Puteți schimba orice strat.',
    blankWallName: 'Peretele meu',
  },
};
