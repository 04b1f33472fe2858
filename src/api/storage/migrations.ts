import { z } from 'zod';
import { NewerDatabaseError } from './errors';
import type { SqlDriver } from './types';

/** One statement for each string: nitro-sqlite silently ignores any further ones. */
type Migration = readonly string[];

/** The migration at index n upgrades schema version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE custom_materials (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      category TEXT NOT NULL,
      kind TEXT NOT NULL,
      lambda REAL,
      mu REAL,
      stated_sd_m REAL,
      sd_m REAL,
      density REAL,
      default_thickness_mm REAL NOT NULL,
      is_capillary_active INTEGER NOT NULL,
      is_wood_based INTEGER NOT NULL,
      created_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE walls (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      kind TEXT NOT NULL,
      template_id TEXT,
      location_source TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      elevation_m REAL NOT NULL,
      is_elevation_entered INTEGER NOT NULL,
      city_id TEXT,
      is_location_confirmed INTEGER NOT NULL,
      climate_json TEXT NOT NULL,
      climate_override_json TEXT,
      room_type_id TEXT NOT NULL,
      room_temp_c REAL NOT NULL,
      is_room_temp_entered INTEGER NOT NULL,
      room_measured_rh REAL,
      target_reference_id TEXT,
      target_u_value REAL,
      layer_count INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX walls_by_update ON walls (updated_at, id)',
    `CREATE TABLE layers (
      wall_id TEXT NOT NULL REFERENCES walls (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      id TEXT NOT NULL,
      built_in_material_id TEXT,
      custom_material_id TEXT REFERENCES custom_materials (id) ON DELETE RESTRICT,
      thickness_mm REAL NOT NULL,
      lambda_override REAL,
      mu_override REAL,
      sd_override_m REAL,
      framing_area_fraction REAL,
      framing_lambda REAL,
      framing_width_mm REAL,
      framing_spacing_mm REAL,
      fix_type TEXT,
      PRIMARY KEY (wall_id, position),
      CHECK ((built_in_material_id IS NULL) <> (custom_material_id IS NULL))
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX layers_by_custom_material ON layers (custom_material_id) WHERE custom_material_id IS NOT NULL',
  ],
];

/** Applies the pending `migrations`, each in one transaction together with its version number. */
export async function migrateDatabase(driver: SqlDriver, migrations: readonly Migration[]): Promise<void> {
  const [row] = await driver.queryRows({ sql: 'PRAGMA user_version' });
  const storedVersion = z.int().nonnegative().parse(row.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await driver.executeBatch(statements.map(sql => ({ sql })));
  }
}
