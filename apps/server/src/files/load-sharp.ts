import type sharp from 'sharp';

/** Loaded on first use and without its cache, so that the server starts fast and stays small. */
export async function loadSharp(): Promise<typeof sharp> {
  const { default: loaded } = await import('sharp');
  loaded.cache(false);
  return loaded;
}
