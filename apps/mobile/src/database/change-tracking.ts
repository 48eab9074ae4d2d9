import type { Database } from './schema';

function buildTrigger(table: string, operation: string, messageId: string): string {
  return `create temp trigger track_${table}_${operation} after ${operation} on ${table} begin
    insert into changedMessages values (${messageId});
  end`;
}

/** Triggers note each changed message, so that no write can forget to refresh the screen. */
export const changeTrackingStatements = [
  'create temp table changedMessages (id text not null)',
  buildTrigger('messages', 'insert', 'new.id'),
  buildTrigger('messages', 'update', 'new.id'),
  buildTrigger('messages', 'delete', 'old.id'),
  buildTrigger('attachments', 'insert', 'new.messageId'),
  buildTrigger('attachments', 'update', 'new.messageId'),
];

/** Returns the ids of the messages that changed since the previous call. */
export async function takeChangedMessageIds(database: Database): Promise<Set<string>> {
  const rows = await database.deleteFrom('changedMessages').returning('id').execute();
  return new Set(rows.map((row) => row.id));
}
