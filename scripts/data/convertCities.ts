import { z } from 'zod';
import type { City, ClimateLookup } from '../../src/api/climate/types';
import type { Language } from '../../src/api/i18n/language';
import { numberField, readCsv } from './readCsv';

const rowSchema = z.object({
  id: z.string().min(1),
  name_en: z.string().min(1),
  name_de: z.string().min(1),
  name_ro: z.string().min(1),
  country: z.string().length(2),
  state: z.string(),
  lat: numberField,
  lon: numberField,
  elevation_m: numberField,
  population: numberField,
});

async function convertRow(row: z.output<typeof rowSchema>, getClimate: ClimateLookup): Promise<City> {
  const climate = await getClimate({ lat: row.lat, lon: row.lon, elevationM: row.elevation_m });
  if (!climate) {
    throw new Error(`The grid has no climate for city ${row.id} at lat ${row.lat}, lon ${row.lon}`);
  }
  return {
    id: row.id,
    names: { en: row.name_en, de: row.name_de, ro: row.name_ro },
    country: row.country,
    state: row.state || undefined,
    population: row.population,
    lat: row.lat,
    lon: row.lon,
    ...climate,
  };
}

export function convertCities(filePath: string, getClimate: ClimateLookup): Promise<City[]> {
  return Promise.all(readCsv(filePath, rowSchema).map(row => convertRow(row, getClimate)));
}

function getRegionName(countryCode: string, language: Language): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
}

/** The names of the cities' countries by ISO code, from Node's CLDR data. Hermes has no Intl.DisplayNames. */
export function getCountryNames(cities: City[]): Record<string, Record<Language, string>> {
  return Object.fromEntries(
    cities.map(({ country }) => [
      country,
      {
        en: getRegionName(country, 'en'),
        de: getRegionName(country, 'de'),
        ro: getRegionName(country, 'ro'),
      },
    ]),
  );
}
