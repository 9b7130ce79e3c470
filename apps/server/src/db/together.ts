/**
 * Waits for reads that do not depend on each other, which on PostgreSQL share a round trip. None
 * is left running, and of several failures the first in the list is thrown.
 */
export async function together<Reads extends readonly unknown[] | []>(
  reads: Reads,
): Promise<{ -readonly [Place in keyof Reads]: Awaited<Reads[Place]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
