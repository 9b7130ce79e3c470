import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { lastRecord } from '@salon/core/treatments/history';
import { noteOutlines, noteText } from '@salon/core/treatments/note';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useNoteAutosave, type NoteAutosave } from '@/hooks/use-note-autosave';
import { useOnline } from '@/hooks/use-online';
import { useGuestTreatments, type Treatment } from '@/hooks/use-treatment';
import { LeaveGuard } from '@/navigation/leave-guard';
import { useAppNavigation } from '@/navigation/params';
import NoteEditor from './note-editor';
import { NoteText } from './note-text';
import { NoteVersions } from './note-versions';

const WEB_VIEW = {
  matchContents: true,
  // Matching would also fix the width at its first value, which is wrong once the device is turned.
  containerStyle: { width: '100%' },
  scrollEnabled: false,
} as const;

function badgeOf({ html, state, failure }: NoteAutosave, online: boolean): BadgeProps | null {
  if (failure || state === 'review') return { label: 'Not saved', tone: 'bad' };
  if (state) return { label: online ? 'Saving…' : 'Saved on this device' };
  return html ? { label: 'Saved', tone: 'good', icon: 'checkmark' } : null;
}

function Starters({ treatment, note }: { treatment: Treatment; note: NoteAutosave }): ReactElement {
  const { record } = treatment;
  const records = useGuestTreatments(record.guestId).data?.items ?? [];
  const written = records.filter(({ noteHtml }) => noteText(noteHtml));
  const last = lastRecord(written, record);
  return (
    <>
      {last && (
        <Button
          compact
          variant="tinted"
          icon="copy-outline"
          label="Start from last note"
          onPress={() => note.change(last.noteHtml)}
        />
      )}
      <Text variant="secondary">Or start from an outline:</Text>
      <View className="flex-row flex-wrap gap-2">
        {noteOutlines.map(({ name, html }) => (
          <Chip key={name} label={name} className="grow" onPress={() => note.change(html)} />
        ))}
      </View>
    </>
  );
}

function Trouble({ note }: { note: NoteAutosave }): ReactElement | null {
  const navigation = useAppNavigation();
  if (note.failure) {
    return (
      <Notice tone="bad" message={note.failure}>
        <Button
          compact
          variant="outline"
          label="Try again"
          onPress={() => note.change(note.html)}
        />
        <LeaveGuard />
      </Notice>
    );
  }
  if (note.state !== 'review') return null;
  return (
    <Notice tone="warn" message="The server did not take this note. Your text is kept for review.">
      <Button
        compact
        variant="outline"
        label="Review"
        onPress={() => navigation.navigate('NeedsReview')}
      />
    </Notice>
  );
}

export function NoteSection({ treatment }: { treatment: Treatment }): ReactElement {
  const { record, canWrite } = treatment;
  const note = useNoteAutosave(treatment);
  const badge = badgeOf(note, useOnline());
  const [showsVersions, setShowsVersions] = useState(false);
  const isBlank = noteText(note.html) === '';

  return (
    <>
      <SectionTitle title="Note" action={canWrite && badge && <Badge {...badge} />} />
      <Card>
        <Trouble note={note} />
        {canWrite ? (
          <NoteEditor html={note.html} onChange={note.change} dom={WEB_VIEW} />
        ) : (
          <NoteText html={note.html} />
        )}
        {isBlank && canWrite && <Starters treatment={treatment} note={note} />}
        {isBlank && !canWrite && <Text color="ink-soft">No note for this visit</Text>}
        <Button
          compact
          variant="quiet"
          icon="time-outline"
          label="Earlier versions"
          className="-my-2"
          onPress={() => setShowsVersions(true)}
        />
      </Card>
      {showsVersions && (
        <NoteVersions
          recordId={record.id}
          currentHtml={note.html}
          onRestore={canWrite ? note.change : undefined}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </>
  );
}
