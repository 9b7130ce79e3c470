import type { Shelf, Vault } from './vault';

export interface ShelfContents<Value> {
  values: Record<string, Value>;
  /** The names that could not be read, for now or for good. They stay on the disk as they are. */
  unreadable: string[];
}

/** Reads each value by itself, so that a damaged one never hides the rest. */
export async function readShelf<Value>(
  vault: Vault,
  shelf: Shelf,
  names: readonly string[],
): Promise<ShelfContents<Value>> {
  const contents: ShelfContents<Value> = { values: {}, unreadable: [] };
  await Promise.all(
    names.map(async (name) => {
      try {
        const value = await vault.get<Value>(shelf, name);
        if (value !== null) contents.values[name] = value;
      } catch (error) {
        console.warn(`Could not read ${shelf}/${name}`, error);
        contents.unreadable.push(name);
      }
    }),
  );
  return contents;
}
