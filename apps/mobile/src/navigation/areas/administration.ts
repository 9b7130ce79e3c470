import type { ScreenTable } from '../screen-table';

export type AdministrationParams = {
  Employees: undefined;
  EmployeeForm: { employeeId?: string } | undefined;
  Catalog: undefined;
  CatalogItemForm: { itemId?: string } | undefined;
};

export const administrationScreens: ScreenTable<AdministrationParams> = {
  Employees: {
    title: 'Employees',
    path: 'employees',
    permission: 'manage',
  },
  EmployeeForm: {
    title: 'Employee',
    path: 'employee',
    permission: 'manage',
  },
  Catalog: {
    title: 'Catalog',
    path: 'catalog',
    permission: 'manage',
  },
  CatalogItemForm: {
    title: 'Catalog item',
    path: 'catalog-item',
    permission: 'manage',
  },
};
