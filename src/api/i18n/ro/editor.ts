import type { editor as english } from '../en/editor';
import type { RomanianTranslation } from '../translation';

export const editor: RomanianTranslation<typeof english> = {
  name: {
    label: 'Nume',
    rename: 'Redenumește: {{name}}',
    error: 'Introdu un nume de la 1 la {{max}} de caractere.',
  },
  locationChip: 'Loc: {{value}}',
  roomChip: 'Încăpere: {{value}}',
  ownClimate: 'climă proprie',
  locationPrompt: {
    title: 'Unde se află peretele?',
    message: 'Verdictul depinde de climă. Deocamdată se presupune: {{location}}.',
    choose: 'Alege locul',
    confirm: 'Este corect',
  },
  inside: 'Interior',
  outside: 'Exterior',
  kind: 'Perete sau acoperiș',
  addLayer: 'Adaugă un strat',
  layerLimit: 'Un perete poate avea cel mult {{max}} de straturi. Șterge unul ca să adaugi altul.',
  empty: {
    title: 'Niciun strat încă',
    message: 'Începe dinspre încăpere și continuă spre exterior.',
  },
  layer: {
    label: 'Stratul {{number}}: {{name}}',
    menu: 'Opțiuni pentru stratul {{number}}',
    addedByFix: 'Adăugat de soluție',
    notCounted: 'Neluat în calcul',
    wetFace: 'Aici apare condens',
    wetFaceSpoken: 'Pe fața exterioară apare condens',
    wetCore: 'Condens în strat',
    moveInward: 'Mută spre interior',
    moveOutward: 'Mută spre exterior',
    duplicate: 'Duplică',
    moved: 'Acum este stratul {{number}} din {{total}}',
    deleted: 'S-a șters „{{name}}”',
  },
  problem: {
    noLayers: {
      title: 'Adaugă un strat',
      message: 'Verdictul apare aici pe măsură ce construiești.',
    },
    ventilatedFirst: {
      title: 'Încă nimic de verificat',
      message:
        'Contează doar straturile dinspre interior ale stratului de aer ventilat. Mută-l spre exterior.',
    },
    tooManyLayers: {
      title: 'Prea multe straturi',
      message: 'Pot fi verificate cel mult {{maxLayerCount}} de straturi. Șterge câteva.',
    },
    tooManyFramedLayers: {
      title: 'Prea multe straturi cu montanți',
      message:
        'Cel mult {{maxFramedLayerCount}} straturi pot avea montanți sau căpriori. Dezactivează-i în celelalte.',
    },
  },
  result: 'Rezultat: {{value}}',
  uValue: 'Valoare U',
  menu: {
    label: 'Opțiunile peretelui',
    variant: 'Duplică drept variantă',
    variantDescription: 'Încearcă o schimbare și păstrează acest perete',
    compare: 'Compară',
    compareDescription: 'Vezi-l alături de ceilalți pereți',
    revert: 'Revino la început',
    revertDescription: 'Revino la peretele așa cum l-ai deschis',
  },
  variantSuffix: '(variantă)',
  variantOpened: 'Originalul a fost salvat. Acum editezi varianta.',
  reverted: 'Peretele este din nou așa cum l-ai deschis',
};
