import { diffWords } from 'diff';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { limits } from '@salon/core/limits';
import { formatDateTime } from '@salon/core/time/display';
import { revisionsOf, type NoteRevision } from '@salon/core/treatments/history';
import { isSameNote, noteText } from '@salon/core/treatments/note';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { usePagedRead } from '@/hooks/use-read';
import { NoteText } from './note-text';

/** Past this, a comparison would be slow, and the two texts show whole instead. */
const MOST_EDITS = 400;

const EMPTY = { icon: 'time-outline', message: 'No saved versions yet' } as const;

/** Added words are underlined and removed ones struck out, so colour never speaks alone. */
function Changes({ revision }: { revision: NoteRevision }): ReactElement {
  const [before, after] = [noteText(revision.previousHtml), noteText(revision.noteHtml)];
  const parts = diffWords(before, after, { maxEditLength: MOST_EDITS }) ?? [
    { value: before, added: false, removed: true },
    { value: after, added: true, removed: false },
  ];
  return (
    <Text>
      {parts.map(({ value, added, removed }, index) => {
        if (!added && !removed) return value;
        return (
          <Text
            key={index}
            color={added ? 'good' : 'bad'}
            className={added ? 'bg-good-tint underline' : 'bg-bad-tint line-through'}
          >
            {value}
          </Text>
        );
      })}
    </Text>
  );
}

interface NoteVersionsProps {
  recordId: string;
  currentHtml: string;
  onRestore?: (html: string) => void;
  onClose: () => void;
}

export function NoteVersions(props: NoteVersionsProps): ReactElement {
  const { recordId, currentHtml, onRestore, onClose } = props;
  const { timezone } = useWorkplace().center;
  const versions = usePagedRead('listNoteVersions', {
    params: { id: recordId },
    query: { limit: limits.pageSize },
  });
  const hasMore = Boolean(versions.data?.nextCursor);

  function card(revision: NoteRevision): ReactElement {
    const when = formatDateTime(revision.savedAt, timezone);
    const isCurrent = isSameNote(revision.noteHtml, currentHtml);
    return (
      <Card>
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="max-w-full grow">
            <Text variant="strong">{revision.authorName}</Text>
            <Text variant="secondary">{when}</Text>
          </View>
          {isCurrent && <Badge label="Current" />}
          {!isCurrent && onRestore && (
            <Button
              compact
              variant="tinted"
              label="Restore"
              spokenLabel={`Restore the version of ${when}`}
              onPress={() => {
                onRestore(revision.noteHtml);
                onClose();
              }}
            />
          )}
        </View>
        {revision.previousHtml ? (
          <Changes revision={revision} />
        ) : (
          <NoteText html={revision.noteHtml} />
        )}
      </Card>
    );
  }

  return (
    <Sheet tall title="Earlier versions" onClose={onClose}>
      <LoadState read={versions} empty={EMPTY}>
        {({ items }) => (
          <List
            items={revisionsOf(items, !hasMore)}
            keyOf={({ savedAt }) => savedAt}
            renderItem={card}
            footer={
              hasMore ? (
                <Button
                  compact
                  variant="quiet"
                  label="Show older versions"
                  busy={versions.loadingMore}
                  onPress={versions.loadMore}
                />
              ) : null
            }
          />
        )}
      </LoadState>
    </Sheet>
  );
}
