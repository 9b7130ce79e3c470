import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { Photo } from '@salon/core/contract/treatments';
import { lacksCopy } from '@salon/core/treatments/record';
import { useCopiesDue, type CopyDue } from '@/hooks/use-copies-due';
import { localFile, useOutbox } from '@/hooks/use-outbox';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useRead } from '@/hooks/use-read';
import { Flattener } from '@/lib/flattener';
import { annotation, type Subject } from '@/offline/treatment-changes';
import { hasStatus } from '@/services/errors';

interface CopyMakerProps {
  copy: CopyDue;
  onOffline: () => void;
  onError: (error: unknown) => void;
}

type FlattenProps = Pick<CopyMakerProps, 'onError'> & {
  subject: Subject;
  photo: Photo;
  uri: string;
};

/** Holds on to the marks that it started with, so that a copy is always sent with its own. */
function FlattenAndQueue({ subject, uri, onError, ...props }: FlattenProps): ReactElement {
  const { save } = useOutbox();
  const [photo] = useState(props.photo);
  const queue = (jpeg: Uint8Array): Promise<void> =>
    save(annotation(subject, photo, photo.marks, localFile(jpeg, 'image/jpeg'))).catch(onError);
  return <Flattener uri={uri} photo={photo} onDone={queue} onError={onError} />;
}

/** Works on one copy until its photo no longer lacks it. */
export function CopyMaker({ copy, onOffline, onError }: CopyMakerProps): ReactElement | null {
  const { remove } = useCopiesDue();
  const read = useRead('getTreatmentRecord', { params: { id: copy.recordId } });
  const photo = read.data?.photos.find(({ id }) => id === copy.photoId);
  const wanted = photo && lacksCopy(photo) ? photo : undefined;
  const original = usePhotoUri(wanted, 'originalPath');
  const { status, error } = wanted ? original : read;
  const isDone = !wanted && (status === 'ready' || hasStatus(error, 404));

  const settle = useEffectEvent(() => {
    if (isDone) remove(copy).catch(onError);
    else if (status === 'offline') onOffline();
    else if (status === 'failed') onError(error);
  });
  useEffect(() => settle(), [isDone, status]);

  if (!read.data || !wanted || !original.data) return null;
  return (
    <FlattenAndQueue
      key={JSON.stringify(wanted.marks)}
      subject={{ record: read.data, guestName: copy.guestName }}
      photo={wanted}
      uri={original.data}
      onError={onError}
    />
  );
}
