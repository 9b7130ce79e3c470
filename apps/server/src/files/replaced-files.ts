import type { Instant } from '@salon/core/time/calendar';
import type { Writing } from '../db/database';
import type { Services } from '../services';

/**
 * The way out for a file that a committed row has named. It is not removed yet, because a backup
 * that is under way, or a daily copy of the database, may still name it.
 */
export function markReplaced({ db, now }: Writing, name: string): Promise<void> {
  return db.insert('withheldFiles', { id: name, replacedAt: now });
}

export async function removeReplacedFiles(
  { database, files }: Services,
  replacedBefore: Instant,
): Promise<void> {
  const replaced = await database.queryAcrossBusinesses((db) =>
    db
      .selectFrom('withheldFiles')
      .select(['id', 'businessId'])
      .where('replacedAt', '<', replacedBefore)
      .execute(),
  );
  for (const { id, businessId } of replaced) {
    await files.remove(businessId, [id]);
    await database.write(businessId, ({ db }) =>
      db.delete('withheldFiles').where('id', '=', id).execute(),
    );
  }
}
