import type { climate as english } from '../en/climate';
import type { RomanianTranslation } from '../translation';

export const climate: RomanianTranslation<typeof english> = {
  title: 'Amplasament',
  tabs: 'Modul de alegere a locului',
  tab: { location: 'Locație', coordinates: 'Coordonate', city: 'Oraș' },
  location: {
    title: 'Vă aflați lângă clădire?',
    message:
      'Dewline citește o singură dată poziția aproximativă și caută clima pe acest dispozitiv. Poziția nu este trimisă nicăieri.',
    action: 'Folosește locația',
    locating: 'Se localizează…',
  },
  coordinates: {
    lat: 'Latitudine',
    lon: 'Longitudine',
    elevation: 'Altitudine (opțional)',
    pairHint: 'Puteți lipi ambele coordonate dintr-o hartă în câmpul Latitudine. Vestul este negativ.',
    elevationHint: 'Dacă rămâne gol, se folosește altitudinea obișnuită a localităților din jur.',
    action: 'Folosește coordonatele',
  },
  city: {
    search: 'Căutați un oraș sau o țară',
    all: 'Toate orașele',
    noMatch: {
      title: 'Niciun oraș găsit',
      message: 'Coordonatele funcționează pentru orice loc din Europa și America de Nord.',
      action: 'Introdu coordonatele',
    },
  },
  problem: {
    denied: {
      title: 'Accesul la locație nu a fost permis',
      message:
        'Introduceți coordonatele sau alegeți un oraș. Puteți permite accesul din setările dispozitivului.',
    },
    timeout: {
      title: 'Căutarea locației a durat prea mult',
      message: 'Introduceți coordonatele sau încercați din nou lângă o fereastră.',
    },
    unavailable: {
      title: 'Localizarea este dezactivată',
      message: 'Introduceți coordonatele sau activați serviciile de localizare și încercați din nou.',
    },
    outsideCoverage: {
      title: 'Nu există date climatice pentru acest loc',
      message:
        'Dewline acoperă Europa și America de Nord, de la 24° la 72°\u00a0N și de la 170°\u00a0V la 45°\u00a0E. Locul nu a fost schimbat.',
    },
    noData: {
      title: 'Nu există date climatice pentru acest loc',
      message:
        'Poate se află în largul mării sau datele lui nu au putut fi citite. Verificați semnele coordonatelor sau alegeți un oraș. Locul nu a fost schimbat.',
    },
  },
  card: {
    assumed: 'Presupus',
    bundled: 'Medii {{period}}: temperatură ({{unit}}) și umiditate',
    coldestMonth: 'Luna cea mai rece este marcată.',
    own: 'Valorile dvs. lunare de temperatură ({{unit}}) și umiditate',
    enterOwn: 'Introdu valori proprii',
    editOwn: 'Editează valorile proprii',
    reset: 'Revino la valorile Dewline',
    wasReset: 'Se folosesc din nou valorile Dewline',
  },
  keepOwn: {
    title: 'Păstrați valorile climatice proprii?',
    message:
      'Locul s-a schimbat. Cât timp păstrați valorile proprii, rezultatul nu folosește clima noului loc.',
    replace: 'Folosește clima noului loc',
    keep: 'Păstrează valorile mele',
  },
  own: {
    title: 'Valori climatice proprii',
    intro:
      'Înlocuiți mediile lunare ale acestui element cu valori oficiale. Rezultatul și raportul vor preciza că sunt valorile dvs.',
    paste: 'Lipiți dintr-o foaie de calcul',
    pastePlaceholder: 'Lipiți aici',
    pasteHint:
      'Două rânduri sau două coloane: douăsprezece temperaturi și douăsprezece umidități, începând cu ianuarie.',
    pasted: 'Au fost citite douăsprezece luni. Verificați-le mai jos.',
    temperature: 'Temperatură',
    humidity: 'Umiditate',
    temperatureField: 'Temperatura în {{month}}',
    humidityField: 'Umiditatea în {{month}}',
    invalid: 'Corectați mai întâi valorile marcate.',
    action: 'Folosește valorile',
  },
};
