import type { about as english } from '../en/about';
import type { RomanianTranslation } from '../translation';

export const about: RomanianTranslation<typeof english> = {
  title: 'Despre Dewline',
  version: 'Versiunea {{version}}',
  tagline: 'Verifică pereții și acoperișurile la condens și mucegai.',
  privacy: {
    title: 'Confidențialitate',
    offline: {
      title: 'Funcționează offline',
      description: 'Dewline nu trimite nimic. Toate datele climatice sunt în aplicație.',
    },
    noAccount: {
      title: 'Fără cont, reclame sau urmărire',
      description: 'Elementele părăsesc acest dispozitiv doar când le trimiteți dumneavoastră.',
    },
    location: { title: 'Locația rămâne aici', description: 'Este citită o singură dată și doar la cerere.' },
  },
  howItWorks: 'Cum funcționează',
  humidityOverIce:
    'Sub 0\u00a0°C, umiditatea exterioară se raportează la gheață. Umiditatea încăperii poate fi astfel subestimată cu un punct procentual.',
  modelLabelled: {
    title: 'Valori tipice și traduceri',
    values:
      'Valorile materialelor sunt valori tipice din liste deschise. Fișa tehnică a produsului are prioritate.',
    labels:
      'Traducerile, precum și denumirile, grosimile implicite și marcajele „activ capilar” și „pe bază de lemn” ale materialelor provin de la un model de inteligență artificială. Nu au fost revizuite de vorbitori nativi sau de specialiști.',
  },
  credits: {
    title: 'Surse de date',
    climate: 'Temperatură și umiditate, {{period}}',
    terrain: 'Altitudinea terenului',
    stations: 'Corecție după stațiile meteo',
    cities: 'Orașe și altitudinile localităților, unele corectate',
    countries: 'Numele țărilor',
    publicDomain: 'Domeniu public',
  },
  licences: {
    title: 'Licențe',
    intro: 'Dewline folosește aceste programe cu sursă deschisă și fontul Inter.',
    loading: 'Se încarcă licențele',
    loadFailed: 'Licențele nu au putut fi încărcate.',
  },
};
