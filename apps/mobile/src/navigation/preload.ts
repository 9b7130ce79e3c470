import { preparePdf } from '@/lib/print';
import { paced } from '@/offline/pace';

const loaders: (() => Promise<unknown>)[] = [];

/** Marks a download that the desk makes apart from the first load, and will need offline too. */
export function preloaded<Loaded>(load: () => Promise<Loaded>): () => Promise<Loaded> {
  loaders.push(load);
  return load;
}

/** Fetches each in a lull, and then what makes PDFs. One that fails is fetched on use. */
export async function preloadAll(): Promise<void> {
  for (const load of [...loaders, preparePdf]) {
    await paced('later');
    await Promise.allSettled([load()]);
  }
}
