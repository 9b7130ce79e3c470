import type { Business, Center } from '@salon/core/contract/business';

export interface BusinessTables {
  businesses: Business & { enabled: boolean };
  centers: Center;
}
