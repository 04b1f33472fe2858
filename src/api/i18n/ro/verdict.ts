import type { verdict as english } from '../en/verdict';
import type { RomanianTranslation } from '../translation';

export const verdict: RomanianTranslation<typeof english> = {
  name: { Safe: 'Fără risc', Acceptable: 'Acceptabil', AtRisk: 'Cu risc' },
  quoted: '„{{name}}”',
  numbered: '{{name}} (nr.\u00a0{{number}})',
  lead: {
    city: 'La {{name}}',
    nearCity: 'Lângă {{name}}',
    coordinates: 'La coordonatele {{coordinates}}',
    further: 'În plus',
  },
  months: {
    all: 'tot anul',
    listed: 'în {{months}}',
    run: 'din {{first}} până în {{last}}',
  },
  position: {
    between: 'între straturile {{inner}} și {{outer}}',
    inside: 'în stratul {{layer}}',
    same: 'în același loc',
    two: '{{first}}, precum și {{second}}',
    several: 'în mai multe locuri, mai ales {{position}}',
  },
  reason: {
    safe: {
      wall: '{{lead}}, calculul nu arată condens în acest perete în nicio lună, iar suprafața interioară rămâne destul de caldă ca să nu apară mucegai.',
      roof: '{{lead}}, calculul nu arată condens în acest acoperiș în nicio lună, iar suprafața interioară rămâne destul de caldă ca să nu apară mucegai.',
    },
    water: '{{lead}}, {{months}} se formează condens {{position}}, {{amount}}.',
    amount: {
      peak: 'până la {{water}}',
      rounded: 'circa {{water}}',
      firstYear: 'până la {{water}} în primul an',
      trace: 'în total {{water}}',
    },
    driesOut: 'Se usucă până în {{month}}',
    staysDamp: 'Nu se usucă niciodată complet, însă nici nu se acumulează',
    withinLimit: '{{drying}}, iar cantitatea nu depășește {{limit}}.',
    overLimit: '{{drying}}, dar cantitatea depășește {{limit}}.',
    farOverLimit: '{{drying}}, dar cantitatea depășește cu mult {{limit}}.',
    inSealedTimber: '{{drying}}, dar Dewline nu admite deloc apă lângă lemnul închis etanș pe ambele părți.',
    accumulates: 'Vara nu se usucă: în fiecare an se adaugă {{gain}}.',
    alsoOverLimit: 'Cantitatea depășește și {{limit}}.',
    alsoInSealedTimber: 'Dewline nu admite deloc apă lângă lemnul închis etanș pe ambele părți.',
    limit: {
      general: 'limita Dewline de {{water}}',
      timber: 'limita Dewline de {{water}} pentru lemn',
    },
    surfaceMould:
      '{{lead}}, {{months}} poate apărea mucegai pe {{surface}}. Aceasta se răcește până la {{temperature}}, iar umiditatea ajunge acolo la {{humidity}}.',
    innerSurface: 'suprafața interioară',
    surfacePasses: 'Suprafața interioară rămâne destul de caldă ca să nu apară mucegai.',
    roomTooDamp:
      '{{lead}}, aerul din încăpere este prea umed sau prea rece pentru orice alcătuire. În {{month}}, la {{temperature}}, umiditatea ajunge la {{humidity}}. Mucegaiul poate apărea de la {{threshold}}. Încăperea are nevoie mai întâi de aer mai uscat sau mai cald.',
    summerMould:
      '{{lead}}, {{months}} poate apărea mucegai {{position}}. Aerul condiționat răcește acel loc, iar aerul umed de afară ridică umiditatea acolo la {{humidity}}.',
    ownClimate: 'Calculul folosește date climatice introduse manual.',
  },
  summary: {
    safe: 'Nu rezultă condens sau mucegai',
    water: 'Până la {{water}} de condens',
    trace: 'Urme de condens, {{water}}',
    sealedTimber: 'Condens la lemn închis etanș',
    waterAccumulates: 'Apa se acumulează an de an',
    surfaceMould: 'Mucegai pe suprafața interioară',
    summerMould: 'Mucegai ascuns, vara',
    mouldAndWater: 'Mucegai și prea mult condens',
    roomTooDamp: 'Aerul din încăpere e prea umed',
  },
  fix: {
    title: {
      vapourRetarder: 'Adăugați o frână de vapori, {{strength}}',
      secondRetarder: 'Adăugați o a doua frână de vapori, în total {{strength}}',
      outside: 'Izolați la exterior: {{material}}, {{thickness}}',
      inside: 'Izolați la interior: {{material}}, {{thickness}}',
      barrierRemoval: 'Eliminați stratul {{material}}',
      thinnerInsulation: 'Subțiați stratul {{material}} la {{thickness}}',
    },
    retarderClass: '{{permeance}} (clasa {{retarderClass}} SUA)',
    position: {
      alone: 'În locul straturilor actuale',
      behind: 'În spatele stratului {{inner}}',
      between: 'Între straturile {{inner}} și {{outer}}',
      roomSide: 'Pe fața interioară a stratului {{outer}}',
      outerSide: 'Pe fața exterioară a stratului {{inner}}',
    },
    sealed: '{{position}}, etanșată la toate îmbinările',
    keepsSheets: 'Folia nouă are {{strength}} și se adaugă la {{sheets}}; păstrați ce există deja.',
    blocksDrying: 'Stratul {{material}} nu se va mai putea usca spre încăpere.',
    replaces: 'Înlocuiește soluția aplicată anterior.',
    alsoAdds: 'Se mai adaugă {{layers}}.',
    barrierRemoval: 'Vara, acest strat reține umezeala pe partea răcită de aerul condiționat.',
    thinnerInsulation: 'Peretele din spate rămâne mai cald și se poate usca în continuare spre încăpere.',
    goal: {
      weakest: 'Cea mai mică rezistență suficientă.',
      thinnest: 'Cea mai mică grosime suficientă.',
      safeVerdict: 'Suficientă ca să nu mai apară deloc condens.',
      lowUValue: 'Reduce transmitanța U la {{uValue}}.',
    },
    none: 'Nu s-a găsit o soluție simplă',
    passesUpTo:
      'Verificarea este îndeplinită dacă iarna umiditatea din încăpere este de cel mult {{humidity}}.',
  },
  note: {
    capillaryActive:
      'Stratul {{name}} este activ capilar și preia condensul. Metoda nu ține cont de acest lucru; riscul real din cauza condensului este probabil mai mic. Pentru siguranță, cereți producătorului sau unui specialist o simulare higrotermică (EN 15026).',
    insideInsulation:
      'Termoizolare la interior: nu se verifică ploaia bătută de vânt, capetele de grinzi, șpaleții și neetanșeitățile la aer.',
    sealedTimber: 'Lemnul este închis etanș pe ambele părți: dacă se udă, nu se poate usca.',
    waterRunOff: 'Pe o folie sau membrană se adună peste {{water}} de apă, care se poate scurge.',
    airConditioned:
      'În lunile cu peste {{outdoorTemperature}}, încăperea este considerată climatizată, cu umiditate de {{humidity}}.',
  },
  omission: {
    title: 'Ce nu cuprinde această verificare',
    rain: 'Ploaia care pătrunde din exterior',
    airLeakage: 'Aerul umed care trece prin rosturi și fisuri',
    builtInMoisture: 'Umiditatea de construcție din tencuială, beton sau lemn',
    sun: 'Soarele, care usucă, dar poate și împinge vaporii spre interior',
    thermalBridges: 'Colțurile, montanții de oțel și alte punți termice',
    ground: 'Pereții în contact cu solul',
    unheatedRooms: 'Încăperile neîncălzite',
  },
  figures: {
    air: 'Aer staționar',
    ventilatedAir: 'Deschis spre aerul exterior',
    framing: '{{fraction}}\u00a0lemn',
  },
  term: {
    sd: 'sd arată, în metri de aer staționar, cât frânează un strat vaporii: o valoare mai mare înseamnă un strat mai etanș.',
    mu: 'μ arată de câte ori frânează un material vaporii mai mult decât aerul: o valoare mai mare înseamnă un material mai etanș.',
    lambda: 'λ arată cât de bine conduce un material căldura: cu cât e mai mic, cu atât izolează mai bine.',
    uValue:
      'U este căldura pierdută pe metru pătrat și grad de diferență: cu cât e mai mic, cu atât mai bine.',
    fRsi: 'fRsi arată cât de caldă rămâne suprafața interioară, de la 0 (rece ca afară) la 1 (caldă ca încăperea).',
  },
  usTerm: {
    sd: 'Valoarea în perm arată cât de ușor trec vaporii printr-un strat: cu cât e mai mică, cu atât stratul e mai etanș.',
    mu: 'Valoarea în perm-in arată cât de ușor trec vaporii printr-un țol de material: cu cât e mai mică, cu atât e mai etanș.',
    lambda: 'R pe țol arată cât de bine izolează un țol de material: cu cât e mai mare, cu atât mai bine.',
    uValue:
      'U este căldura pierdută pe picior pătrat și grad, adică 1 împărțit la R: cu cât e mai mic, cu atât mai bine.',
  },
};
