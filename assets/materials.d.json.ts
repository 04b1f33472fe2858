import type { BuiltInMaterial } from '../src/api/material/types';

// TypeScript widens JSON strings to `string`. scripts/convertData.ts validates and writes this type.
declare const materials: BuiltInMaterial[];
export default materials;
