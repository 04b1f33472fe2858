import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A required numeric column. Unlike `z.coerce.number()`, it rejects an empty field. */
export const numberField = z.string().min(1).transform(Number).pipe(z.number());

/** Reads a CSV file with a header row, gzipped if `filePath` ends in .gz, and validates each row. */
export function readCsv<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const content = readFileSync(filePath);
  const rows = parse(filePath.endsWith('.gz') ? gunzipSync(content) : content, { bom: true, columns: true });
  return rows.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${filePath}, line ${rowIndex + 2}:\n${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
