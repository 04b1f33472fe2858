import type { editor as english } from '../en/editor';
import type { RomanianTranslation } from '../translation';

export const editor: RomanianTranslation<typeof english> = {
  name: {
    label: 'Nume',
    rename: 'Redenumește: {{name}}',
    error: 'Introduceți un nume de la 1 la {{max}} de caractere.',
  },
  locationChip: 'Loc: {{value}}',
  roomChip: 'Încăpere: {{value}}',
  ownClimate: 'climă proprie',
  locationPrompt: {
    title: 'Unde se află elementul?',
    message: 'Deocamdată, verdictul este pentru {{location}}.',
    shortMessage: 'Loc presupus: {{location}}',
    choose: 'Alege locul',
    confirm: 'Este corect',
  },
  inside: 'Interior',
  outside: 'Exterior',
  surfaceMould: 'Pe această suprafață poate apărea mucegai',
  kind: 'Perete sau acoperiș',
  addLayer: 'Adaugă un strat',
  layerLimit: 'Un element poate avea cel mult {{max}} de straturi. Ștergeți unul ca să adăugați altul.',
  empty: {
    title: 'Niciun strat încă',
    message: 'Începeți dinspre încăpere și continuați spre exterior.',
  },
  layer: {
    label: 'Stratul {{number}}: {{name}}',
    menu: 'Opțiuni pentru stratul {{number}}',
    addedByFix: 'Adăugat de soluție',
    notCounted: 'Exclus din calcul',
    wetFace: 'Aici apare condens',
    wetFaceSpoken: 'Aici apare condens, pe fața exterioară',
    wetCore: 'Condens în strat',
    moveInward: 'Mută spre interior',
    moveOutward: 'Mută spre exterior',
    duplicate: 'Duplică',
    moved: 'Acum este stratul {{number}} din {{total}}',
    deleted: 'S-a șters „{{name}}”',
  },
  problem: {
    noLayers: {
      title: 'Niciun verdict încă',
      message: 'Apare aici după primul strat.',
    },
    ventilatedFirst: {
      title: 'Încă nimic de verificat',
      message:
        'Contează doar straturile dinspre interior ale stratului de aer ventilat. Mutați-l spre exterior.',
    },
    tooManyLayers: {
      title: 'Prea multe straturi',
      message: 'Pot fi verificate cel mult {{maxLayerCount}} de straturi. Ștergeți câteva.',
    },
    tooManyFramedLayers: {
      title: 'Prea multe straturi cu montanți',
      message:
        'Cel mult {{maxFramedLayerCount}} straturi pot avea montanți sau căpriori. Dezactivați-i în celelalte.',
    },
  },
  uValueCaption: 'U, {{unit}}',
  result: 'Rezultat: {{value}}',
  menu: {
    label: 'Opțiunile elementului',
    variant: 'Duplică drept variantă',
    variantDescription: 'Încercați o schimbare și păstrați acest element',
    compare: 'Compară',
    compareDescription: 'Alături de celelalte elemente',
    revert: 'Revino la început',
    revertDescription: 'Înapoi la elementul de la deschidere',
  },
  variantSuffix: '(variantă)',
  variantOpened: 'Originalul a fost salvat. Acum editați varianta.',
  reverted: 'Elementul este din nou așa cum l-ați deschis',
};
