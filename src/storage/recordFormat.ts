import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** Android writes a value of any size, but cannot read back one over about 2 MB. */
const MAX_RECORD_BYTES = 1_900_000;

export type RecordSchema<Data> = v.GenericSchema<unknown, Data>;

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null when `text` is not JSON, has another format version or fails `schema`. */
export function parseRecord<Data>(text: string, schema: RecordSchema<Data>): Data | null {
  const recordSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ formatVersion: v.literal(FORMAT_VERSION), data: schema }),
  );
  const result = v.safeParse(recordSchema, text);
  return result.success ? result.output.data : null;
}

export function isRecordTooLarge(data: unknown): boolean {
  return new TextEncoder().encode(serializeRecord(data)).length > MAX_RECORD_BYTES;
}
