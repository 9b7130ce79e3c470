import type { CatalogKind } from '@salon/core/contract/catalog';
import type { IconName } from '@/components/ui/icon';

export const kindLooks: Record<CatalogKind, { label: string; icon: IconName }> = {
  service: { label: 'Service', icon: 'cut-outline' },
  product: { label: 'Product', icon: 'bag-handle-outline' },
  membership: { label: 'Membership', icon: 'ribbon-outline' },
};
