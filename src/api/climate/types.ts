import type { ClimateMonth } from '../calculation/types';
import type { Language } from '../i18n/language';

export type Coordinates = { lat: number; lon: number };
export type ClimateQuery = Coordinates & { elevationM?: number };
export type Climate = { elevationM: number; monthly: ClimateMonth[] };

/** Resolves to null outside the coverage, over open sea, and when a tile cannot be decoded. */
export type ClimateLookup = (query: ClimateQuery) => Promise<Climate | null>;

export type City = Coordinates &
  Climate & {
    id: string;
    names: Record<Language, string>;
    /** ISO 3166-1 alpha-2. */
    country: string;
    state?: string;
    population: number;
  };
