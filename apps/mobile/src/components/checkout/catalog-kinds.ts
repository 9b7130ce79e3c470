import type { CatalogKind } from '@salon/core/contract/catalog';
import type { IconName } from '@/components/ui/icon';

export const kindLooks: Record<CatalogKind, { label: string; plural: string; icon: IconName }> = {
  service: { label: 'Service', plural: 'Services', icon: 'cut-outline' },
  product: { label: 'Product', plural: 'Products', icon: 'bag-handle-outline' },
  membership: { label: 'Membership', plural: 'Memberships', icon: 'ribbon-outline' },
};
