import { useState, type ReactElement, type ReactNode } from 'react';
import type { Page } from '@salon/core/contract/shapes';
import type { Read } from '@/hooks/use-read';
import { Button } from './button';
import { Card, RowGroup } from './card';
import { LoadState } from './load-state';
import { SectionTitle } from './section-title';
import { Text } from './text';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

interface RowSectionProps<Item> {
  title: string;
  action?: ReactNode;
  read: Read<Page<Item>> & { loadMore?: () => void };
  /** One quiet line, since a page holds several sections. */
  empty: string;
  renderRow: (item: Item) => ReactElement;
  /** Rows that head the list, and always show. */
  pinnedRows?: ReactElement[];
}

/** A titled part of a page that shows the first rows of a list, and more on request. */
export function RowSection<Item>({
  title,
  action,
  read,
  empty,
  renderRow,
  pinnedRows = [],
}: RowSectionProps<Item>): ReactElement {
  const [shown, setShown] = useState(FIRST_ROWS);
  const { items = [], nextCursor } = read.data ?? {};

  function showMore(): void {
    if (shown + MORE_ROWS > items.length) read.loadMore?.();
    setShown(shown + MORE_ROWS);
  }

  return (
    <>
      <SectionTitle title={title} action={action} />
      {pinnedRows.length > 0 && <RowGroup>{pinnedRows}</RowGroup>}
      <LoadState read={read}>
        {() =>
          items.length === 0 ? (
            (read.partial || pinnedRows.length === 0) && (
              <Card>
                <Text variant="secondary">{read.partial ? 'None on this device' : empty}</Text>
              </Card>
            )
          ) : (
            <RowGroup>
              {items.slice(0, shown).map(renderRow)}
              {(items.length > shown || Boolean(nextCursor)) && (
                <Button
                  compact
                  variant="quiet"
                  label="Show more"
                  spokenLabel={`Show more of ${title}`}
                  onPress={showMore}
                />
              )}
            </RowGroup>
          )
        }
      </LoadState>
    </>
  );
}
