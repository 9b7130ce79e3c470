import type { CameraView } from 'expo-camera';
import { useRef, useState, type RefObject } from 'react';
import type { Phase, Photo } from '@salon/core/contract/treatments';
import { toInstant } from '@salon/core/time/calendar';
import { assertPhotoBytes, photosOf } from '@salon/core/treatments/record';
import { capture } from '@/lib/capture';
import { newId } from '@/lib/ids';
import { newPhoto, type Subject } from '@/offline/treatment-changes';
import { localFile, useOutbox } from './use-outbox';
import { useTask, type Task } from './use-task';

export interface Shutter extends Omit<Task, 'run'> {
  /** The photos taken since the camera opened, oldest first. */
  taken: Photo[];
  /** Resolves to whether the photo is safe in the outbox. */
  shoot(replaces?: Photo): Promise<boolean>;
}

/** A photo is saved the moment it is taken, so that a call or a crash cannot lose it. */
export function useShutter(
  subject: Subject,
  phase: Phase,
): [Shutter, RefObject<CameraView | null>] {
  const camera = useRef<CameraView>(null);
  const { save } = useOutbox();
  const { run, ...task } = useTask();
  const [ids, setIds] = useState<string[]>([]);

  async function take(replaces?: Photo): Promise<void> {
    if (!camera.current) throw new Error('The camera is not open');
    const { bytes, ...size } = await capture(camera.current);
    assertPhotoBytes(bytes.length);
    const id = newId();
    const taken = { id, phase, takenAt: toInstant(Date.now()), replacesId: replaces?.id ?? null };
    await save(newPhoto(subject, { ...taken, ...size }, localFile(bytes, 'image/jpeg')));
    setIds((earlier) => [...earlier, id]);
  }

  const taken = photosOf(subject.record, phase).filter(({ id }) => ids.includes(id));
  return [{ ...task, taken, shoot: (replaces) => run(() => take(replaces)) }, camera];
}
