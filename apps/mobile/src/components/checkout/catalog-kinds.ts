import type { CatalogKind } from '@salon/core/contract/catalog';
import type { IconName } from '@/components/ui/icon';

export const kindLooks: Record<CatalogKind, { plural: string; icon: IconName }> = {
  service: { plural: 'Services', icon: 'cut-outline' },
  product: { plural: 'Products', icon: 'bag-handle-outline' },
  membership: { plural: 'Memberships', icon: 'ribbon-outline' },
};
