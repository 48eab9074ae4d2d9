import { sql } from 'kysely';
import type { Database } from './schema';

export async function findNextExpireAt(database: Database): Promise<number | null> {
  const row = await database
    .selectFrom('messages')
    .select('expireAt')
    .where('expireAt', 'is not', null)
    .orderBy('expireAt')
    .limit(1)
    .executeTakeFirst();
  return row?.expireAt ?? null;
}

export async function deleteExpiredMessages(database: Database, now: number): Promise<void> {
  await database
    .insertInto('deletedMessages')
    .orIgnore()
    .columns(['id'])
    .expression(database.selectFrom('messages').select('id').where('expireAt', '<=', now))
    .execute();
  await database.deleteFrom('messages').where('expireAt', '<=', now).execute();
}

/** Moves every deadline `stepMs` earlier, which keeps its remaining time after a clock step back. */
export async function shiftDeadlines(database: Database, stepMs: number): Promise<void> {
  await database
    .updateTable('messages')
    .set((eb) => ({ expireAt: eb('expireAt', '-', stepMs) }))
    .where('expireAt', 'is not', null)
    .execute();
}

/** Starts the timers of the user's transmitted messages, whose read receipts may never arrive. */
export async function startOwnTimers(database: Database, now: number): Promise<void> {
  await database
    .updateTable('messages')
    .set({ expireAt: sql`${now} + expiresAfterSec * 1000` })
    .where('state', 'in', ['sent', 'delivered'])
    .where('fromMe', '=', 1)
    .where('expiresAfterSec', 'is not', null)
    .where('expireAt', 'is', null)
    .execute();
}
