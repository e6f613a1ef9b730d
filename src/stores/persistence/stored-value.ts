import type { ZodType } from 'zod';

const STORAGE_FORMAT_VERSION = 1;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Returns the data in `text`, or undefined if `text` is not JSON, has another version or fails `schema`. */
export function parseValue<T>(text: string, schema: ZodType<T>): T | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    return version === STORAGE_FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
