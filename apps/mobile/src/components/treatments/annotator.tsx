import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Photo } from '@salon/core/contract/treatments';
import { lastMarkedPhoto } from '@salon/core/treatments/history';
import { carriedOver } from '@salon/core/treatments/marks';
import { lacksCopy, phaseLabels } from '@salon/core/treatments/record';
import { addMarks } from '@salon/core/treatments/sketch';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { showFailure } from '@/components/ui/toast';
import { useCopiesDue } from '@/hooks/use-copies-due';
import { useOutbox } from '@/hooks/use-outbox';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useSketch, type SketchStore } from '@/hooks/use-sketch';
import { useTask } from '@/hooks/use-task';
import { useGuestTreatments, type Treatment } from '@/hooks/use-treatment';
import { LeaveGuard } from '@/navigation/leave-guard';
import { useAppNavigation } from '@/navigation/params';
import { annotation } from '@/offline/treatment-changes';
import { DarkScreen, LightPanel } from './dark-screen';
import { DarkToggle } from './dark-toggle';
import { LabelDialog } from './label-dialog';
import { SketchStage } from './sketch-stage';
import { SketchTools, ZoomButtons } from './sketch-tools';
import { WithdrawPhoto } from './withdraw-photo';

/** Sending waits until the screen has been handed back. */
const SEND_AFTER_MS = 400;

interface AnnotatorProps {
  treatment: Treatment;
  photo: Photo;
  startsOnOriginal: boolean;
}

function LastMarks(
  props: Omit<AnnotatorProps, 'startsOnOriginal'> & { store: SketchStore },
): ReactElement | null {
  const { treatment, photo, store } = props;
  const records = useGuestTreatments(treatment.record.guestId).data?.items ?? [];
  const source = lastMarkedPhoto(records, treatment.record, photo);
  const isBlank = useStore(store, ({ marks, draft }) => marks.length === 0 && !draft);
  if (!source || !isBlank) return null;
  const marks = carriedOver(source.marks, source, photo);
  return (
    <Button
      compact
      variant="onDark"
      icon="copy-outline"
      label="Use last visit’s marks"
      className="absolute bottom-2 left-4"
      onPress={() => store.setState((sketch) => ({ ...addMarks(sketch, marks), tool: 'select' }))}
    />
  );
}

/** The editor, and for someone who may not write the record, the viewer. */
export function Annotator({ treatment, photo, startsOnOriginal }: AnnotatorProps): ReactElement {
  const { record, guestName, canWrite } = treatment;
  const navigation = useAppNavigation();
  const { save } = useOutbox();
  const copies = useCopiesDue();
  const store = useSketch(photo);
  const original = usePhotoUri(photo, 'originalPath');
  const thumbnail = usePhotoUri(photo, 'thumbnailPath');
  const uri = original.data ?? thumbnail.data;
  const { busy, failure, run } = useTask();
  const [saved, setSaved] = useState(false);
  const [showsMarks, setShowsMarks] = useState(!startsOnOriginal);
  const base = store.getInitialState().marks;
  const changed = useStore(store, ({ marks }) => marks !== base);
  const hasMarks = useStore(store, ({ marks }) => marks.length > 0);

  useEffect(() => {
    // A stroke that starts near the edge must not be taken for the swipe that means Back.
    navigation.setOptions({ gestureEnabled: false });
    if (!canWrite) store.setState({ tool: 'look' });
    return store.subscribe((now, before) => {
      if (now.draft || now.marks !== before.marks || now.selected !== null) setShowsMarks(true);
    });
  }, [navigation, store, canWrite]);

  // After a render without the leave guard.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  async function saveMarks(): Promise<void> {
    const { marks } = store.getState();
    const change = annotation(treatment, { ...photo, marks: base }, marks);
    if (changed) await save(change, { sendAfterMs: SEND_AFTER_MS });
    if (changed ? hasMarks : lacksCopy(photo))
      copies.add({ recordId: record.id, photoId: photo.id, guestName }).catch(showFailure);
    setSaved(true);
  }

  return (
    <DarkScreen
      title={canWrite ? 'Annotate' : 'Photo'}
      subtitle={[phaseLabels[photo.phase], guestName].filter(Boolean).join(' · ')}
      actions={
        <>
          <WithdrawPhoto recordId={record.id} photoId={photo.id} />
          {hasMarks && (
            <DarkToggle
              icon="eye-off-outline"
              label="Show original"
              on={!showsMarks}
              onPress={() => setShowsMarks(!showsMarks)}
            />
          )}
        </>
      }
      footer={
        canWrite && (
          <>
            <Notice tone="bad" message={failure} />
            <SketchTools store={store} />
            <Button icon="checkmark" label="Save" busy={busy} onPress={() => run(saveMarks)} />
          </>
        )
      }
    >
      {uri ? (
        <View className="flex-1">
          <SketchStage store={store} uri={uri} showsMarks={showsMarks} />
          <ZoomButtons store={store} />
          {canWrite && <LastMarks treatment={treatment} photo={photo} store={store} />}
        </View>
      ) : (
        <LightPanel>
          <LoadState read={original} />
        </LightPanel>
      )}
      <LabelDialog store={store} />
      {changed && !saved && <LeaveGuard />}
    </DarkScreen>
  );
}
