import type { CustomMaterial } from '../material/types';
import type { Wall } from '../wall/types';

export type SqlValue = string | number | null;
/** Exactly one SQL statement. */
export type SqlStatement = { sql: string; params?: SqlValue[] };
export type SqlRow = Record<string, unknown>;

/** A connection with foreign keys enabled. */
export type SqlDriver = {
  queryRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs all statements in one transaction, or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
};

/** The last row of a page, in the order `updatedAt` descending, then `id` descending. */
export type WallCursor = { updatedAt: string; id: string };

export type WallQuery = { limit: number; cursor: WallCursor | null };

export type WallPage = {
  walls: Wall[];
  /** Rows in this page that failed validation. They stay in the database. */
  unreadableCount: number;
  /** Null on the last page. */
  nextCursor: WallCursor | null;
};

export type WallRepository = {
  listWalls(query: WallQuery): Promise<WallPage>;
  listWallNamesUsingMaterial(materialId: string): Promise<string[]>;
  /** Inserts or replaces the wall with its layers, atomically. */
  saveWall(wall: Wall): Promise<void>;
  deleteWall(wallId: string): Promise<void>;
};

/** Oldest first. */
export type CustomMaterialList = { materials: CustomMaterial[]; unreadableCount: number };

type MaterialRepository = {
  listCustomMaterials(): Promise<CustomMaterialList>;
  saveCustomMaterial(material: CustomMaterial): Promise<void>;
  /** Rejects while a stored layer uses the material. */
  deleteCustomMaterial(materialId: string): Promise<void>;
};

export type Records = { walls: Wall[]; materials: CustomMaterial[] };
export type RecordIds = { wallIds: string[]; materialIds: string[] };

/** Operations take effect in call order. A write rejects a record that could not be read back. */
export type Repositories = WallRepository &
  MaterialRepository & {
    /** The ids of all stored rows, including unreadable ones. */
    listRecordIds(): Promise<RecordIds>;
    /** Inserts all records in one transaction, or none. Rejects when an id exists. */
    insertRecords(records: Records): Promise<void>;
  };
