const loaders: (() => Promise<unknown>)[] = [];

/** Marks a download that the desk makes apart from the first load, and will need offline too. */
export function preloaded<Loaded>(load: () => Promise<Loaded>): () => Promise<Loaded> {
  loaders.push(load);
  return load;
}

/** Fetches each in turn, those that others bring along too. One that fails is fetched on use. */
export async function preloadAll(): Promise<void> {
  for (const load of loaders) await Promise.allSettled([load()]);
}
