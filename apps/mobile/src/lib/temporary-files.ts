import { Directory, File, Paths } from 'expo-file-system';

/** Deletes what a native module left in the cache folder. */
export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The bytes of such a file, which is then deleted. */
export async function takeTemporary(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    discardTemporary(uri);
  }
}

/** Where expo-camera, expo-image-manipulator and expo-print write, on iOS and Android alike. */
const TEMPORARY_FOLDERS = ['Camera', 'ImageManipulator', 'Print'];

/** For launch: a crash may have come between a file's writing and its deletion. */
export function discardLeftovers(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
