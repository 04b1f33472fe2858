import type { materials as english } from '../en/materials';
import type { RomanianTranslation } from '../translation';

export const materials: RomanianTranslation<typeof english> = {
  title: 'Materialele mele',
  add: 'Material nou',
  edit: 'Editează materialul',
  saved: 'Material salvat',
  empty: {
    title: 'Încă nu aveți materiale proprii',
    message:
      'Introduceți o singură dată valorile din fișa tehnică a unui produs, apoi folosiți-l în orice element.',
  },
  unreadable_one: 'Un material salvat nu poate fi citit. Rămâne stocat.',
  unreadable_few: '{{count}} materiale salvate nu pot fi citite. Rămân stocate.',
  unreadable_other: '{{count}} de materiale salvate nu pot fi citite. Rămân stocate.',
  figure: {
    metric: {
      lambda: 'Conductivitate termică\u00a0λ',
      mu: 'Factor de rezistență la vapori\u00a0μ',
      sd: 'Valoare sd',
    },
    us: {
      lambda: 'R pe țol',
      mu: 'Permeabilitate',
      sd: 'Permeanță',
    },
  },
  form: {
    name: 'Nume',
    namePlaceholder: 'Nume produs',
    kind: 'Tip',
    solid: 'Solid',
    sheet: 'Folie',
    solidHint: 'Placă, bloc, saltea sau tencuială: grosimea contează.',
    sheetHint: 'Folie, membrană sau vopsea, care oprește doar vaporii.',
    kindLocked: 'Tipul nu poate fi schimbat cât timp materialul este folosit.',
    category: 'Categorie',
    figures: 'Din fișa tehnică',
    vapourFigure: 'Pentru vapori, fișa tehnică indică',
    vapourOption: {
      metric: {
        mu: 'μ',
        sd: 'sd',
      },
      us: {
        mu: 'perm-in',
        sd: 'perm',
      },
    },
    usualThicknessHint: 'Un strat nou pornește de la această grosime.',
    statedThicknessHint: 'Grosimea pentru care fișa tehnică indică această valoare.',
    density: 'Densitate (opțional)',
    capillaryActive: 'Activ capilar',
    capillaryActiveHint: 'Transportă apa lichidă, ca silicatul de calciu.',
    woodBased: 'Pe bază de lemn',
    woodBasedHint: 'Lemnul și fibrele vegetale pot putrezi, deci se admite mai puțină apă.',
  },
  usage: {
    notice: 'Folosit în {{walls}}. La salvare, rezultatele se recalculează.',
    more: 'încă {{number}}',
    unknown: 'Dewline nu a putut verifica unde este folosit acest material.',
  },
  delete: {
    action: 'Șterge materialul',
    title: 'Ștergeți „{{name}}”?',
    message: 'Niciun element nu îl folosește. Ștergerea nu poate fi anulată.',
    refusedTitle: 'Acest material este folosit',
    refusedMessage: 'Ca să îl ștergeți, înlocuiți-l mai întâi în {{walls}}.',
    done: 'Material șters',
    failed: 'Materialul nu a putut fi șters. Încercați din nou.',
  },
  error: {
    nameMissing: 'Introduceți un nume.',
    nameTooLong: 'Folosiți cel mult {{max}} de caractere.',
    sdAtThickness: 'La această grosime, introduceți o valoare de la {{min}} la {{max}}.',
    invalidFields: 'Corectați câmpurile marcate mai sus.',
    saveFailed: 'Materialul nu a putut fi salvat. Eliberați spațiu de stocare, apoi încercați din nou.',
  },
};
