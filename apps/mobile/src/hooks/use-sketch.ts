import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Photo } from '@salon/core/contract/treatments';
import { newSketch, type Sketch } from '@salon/core/treatments/sketch';

export type SketchStore = StoreApi<Sketch>;

/** A store, so that a moving finger renders the ink under it and nothing else. */
export function useSketch(photo: Photo): SketchStore {
  return useState(() => createStore(() => newSketch(photo, photo.marks)))[0];
}
