import type { Database } from './schema';

/**
 * A record is a small object that exists once per database. Each field is a row of JSON, so a
 * write touches only the fields that changed. Every record but `device` ends with the conversation.
 */
export type RecordName = 'device' | 'conversation' | 'voiceDraft' | 'calls';

export async function loadRecord<Fields>(
  database: Database,
  record: RecordName,
): Promise<Fields | null> {
  const rows = await database
    .selectFrom('fields')
    .select(['name', 'value'])
    .where('record', '=', record)
    .execute();
  if (rows.length === 0) return null;
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) as Fields;
}

export async function saveFields(
  database: Database,
  record: RecordName,
  fields: object,
): Promise<void> {
  const rows = Object.entries(fields).map(([name, value]) => ({
    record,
    name,
    value: JSON.stringify(value),
  }));
  await database.replaceInto('fields').values(rows).execute();
}
