import { File } from 'expo-file-system';

/** Deletes what a native module left in the cache folder. */
export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
