/** Another window of the desktop app holds the database. */
export class DatabaseLockedError extends Error {}

/** The database has a schema version that this release does not know. */
export class NewerDatabaseError extends Error {}
