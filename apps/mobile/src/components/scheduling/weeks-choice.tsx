import { useState, type ReactElement } from 'react';
import { wholeNumber } from '@salon/core/contract/fields';
import { limits } from '@salon/core/limits';
import { formatEvery, formatWeeks } from '@salon/core/scheduling/habits';
import { REBOOK_WEEK_CHOICES } from '@salon/core/scheduling/rebook-options';
import type { Option } from '@/components/ui/chips';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';
import { typedCount } from '@/lib/typed-fields';
import { ChipGrid } from './chip-grid';

const typedWeeks = typedCount.pipe(wholeNumber(1, limits.rebookWeeks).nullable());

interface WeeksChoiceProps {
  label: string;
  value: number | null;
  onChange: (weeks: number) => void;
  /** The guest's usual interval, and their provider's advice: each gets a chip. */
  rhythm?: number | null;
  advised?: number | null;
}

/** A number of weeks: the common ones as chips, and any other typed. */
export function WeeksChoice(props: WeeksChoiceProps): ReactElement {
  const { label, value, onChange, rhythm, advised } = props;
  const [typed, setTyped] = useState<string | null>(null);
  const extras = [rhythm, advised, typed === null ? value : null].flatMap((weeks) => weeks ?? []);
  const chips = [...new Set([...REBOOK_WEEK_CHOICES, ...extras])]
    .sort((a, b) => a - b)
    .map((weeks): Option<number> => ({
      value: weeks,
      label: formatWeeks(weeks),
      detail: weeks === advised ? 'Advised' : weeks === rhythm ? 'Usual' : undefined,
    }));
  const hint = [
    advised && `Their provider advises ${formatWeeks(advised)}.`,
    rhythm && `Usually ${formatEvery(rhythm)}.`,
  ];

  return (
    <>
      <FieldFrame label={label} hint={hint.filter(Boolean).join(' ')}>
        <ChipGrid<number | 'other'>
          label={label}
          options={[...chips, { value: 'other', label: 'Other' }]}
          value={typed === null ? value : 'other'}
          onChange={(choice) => {
            setTyped(choice === 'other' ? '' : null);
            if (choice !== 'other') onChange(choice);
          }}
        />
      </FieldFrame>
      {typed !== null && (
        <TextField
          autoFocus
          kind="count"
          label="Number of weeks"
          value={typed}
          error={typedWeeks.safeParse(typed).error?.issues[0]?.message}
          onChange={(text) => {
            setTyped(text);
            const weeks = typedWeeks.safeParse(text).data;
            if (weeks) onChange(weeks);
          }}
        />
      )}
    </>
  );
}
