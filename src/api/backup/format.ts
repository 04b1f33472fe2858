export const BACKUP_FORMAT = 'dewline-backup';
export const BACKUP_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_WALL_COUNT = 10_000;
