type LicensedPackage = { name: string; licence: string; paragraphIndices: number[] };

/** Licence texts repeat, so each distinct paragraph is stored once. `npm run licences` writes the list. */
export type LicenceList = { packages: LicensedPackage[]; paragraphs: string[] };

export async function loadLicenceList(): Promise<LicenceList> {
  return (await import('../../assets/licences.json')).default;
}
