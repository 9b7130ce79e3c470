import type { Guest } from '@salon/core/contract/guests';
import type { Page } from '@salon/core/contract/shapes';
import { limits } from '@salon/core/limits';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { guestCreation, guestEdit, type GuestValues } from '@/offline/guest-changes';
import { useOutbox } from './use-outbox';
import { usePagedRead, useRead, type PagedRead, type Read } from './use-read';

/** Guests by name or phone: from the server, or offline from those that the device holds. */
export function useGuestSearch(text: string): PagedRead<Page<Guest>> {
  const q = text.trim().slice(0, limits.searchLength);
  return usePagedRead('searchGuests', { query: { q } }, { keepPrevious: true });
}

export function useGuest(id: string | null | undefined): Read<Guest> {
  return useRead('getGuest', id ? { params: { id } } : null);
}

export interface GuestEdits {
  createGuest(values: GuestValues): Promise<Guest>;
  /** `original` is the guest as shown when editing began. */
  editGuest(original: Guest, values: Partial<GuestValues>): Promise<void>;
}

export function useGuestEdits(): GuestEdits {
  const { save } = useOutbox();
  const { business } = useWorkplace();
  return {
    async createGuest(values) {
      const { guest, ...change } = guestCreation(values, { id: newId(), businessId: business.id });
      await save(change);
      return guest;
    },
    async editGuest(original, values) {
      const change = guestEdit(original, values);
      if (change) await save(change);
    },
  };
}
