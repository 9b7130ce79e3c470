import { useState } from 'react';
import { z } from 'zod';
import {
  catalogFields,
  catalogKinds,
  type CatalogItem,
  type CatalogKind,
} from '@salon/core/contract/catalog';
import type { Page } from '@salon/core/contract/shapes';
import { editBetween } from '@salon/core/edits/edit';
import { plainAmount } from '@salon/core/money/currency';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { typedAmount, typedCount } from '@/lib/typed-fields';
import { useForm, type Form } from './use-form';
import { useRead, type Read } from './use-read';
import { useWrite } from './use-write';

export interface CatalogFormValues {
  kind: CatalogKind;
  name: string;
  price: string;
  durationMinutes: string;
  followOnServiceId: string | null;
  gapMinutes: string;
  termMonths: string;
  active: boolean;
}

/** The active center's catalog, archived items included. */
export function useWholeCatalog(): Read<Page<CatalogItem>> {
  const { id } = useWorkplace().center;
  return useRead('listCatalog', { params: { id }, query: { archived: 'include' } });
}

/** Blanks the fields that the form hides, so that what was left in them is neither checked nor saved. */
function shownOnly(values: CatalogFormValues): CatalogFormValues {
  const isService = values.kind === 'service';
  return {
    ...values,
    durationMinutes: isService ? values.durationMinutes : '',
    followOnServiceId: isService ? values.followOnServiceId : null,
    gapMinutes: isService && values.followOnServiceId ? values.gapMinutes : '',
    termMonths: values.kind === 'membership' ? values.termMonths : '',
  };
}

export function useCatalogForm(
  item: CatalogItem | undefined,
  onSaved: () => void,
): Form<CatalogFormValues> {
  const { business, center } = useWorkplace();
  const { write } = useWrite();
  const [original] = useState(item);
  const [id] = useState(newId);
  const fields = z.object({
    ...catalogFields,
    kind: z.enum(catalogKinds),
    price: typedAmount(business.currency),
    durationMinutes: typedCount.pipe(catalogFields.durationMinutes),
    gapMinutes: typedCount.transform((minutes) => minutes ?? 0).pipe(catalogFields.gapMinutes),
    termMonths: typedCount.pipe(catalogFields.termMonths),
  });

  return useForm({
    schema: z.transform(shownOnly).pipe(fields),
    initial: {
      kind: original?.kind ?? 'service',
      name: original?.name ?? '',
      price: original ? plainAmount(original.price, business.currency) : '',
      durationMinutes: String(original?.durationMinutes ?? ''),
      followOnServiceId: original?.followOnServiceId ?? null,
      gapMinutes: String(original?.gapMinutes || ''),
      termMonths: String(original?.termMonths ?? ''),
      active: original?.active ?? true,
    },
    onSubmit: async (values) => {
      if (original) {
        const body = editBetween(original, values);
        if (body) await write('updateCatalogItem', { params: { id: original.id }, body });
      } else {
        await write('createCatalogItem', { params: { id: center.id }, body: { ...values, id } });
      }
      onSaved();
    },
  });
}
