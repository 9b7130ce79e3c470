import { CatalogItemFormScreen } from '@/screens/administration/catalog-item-form-screen';
import { CatalogScreen } from '@/screens/administration/catalog-screen';
import { EmployeeFormScreen } from '@/screens/administration/employee-form-screen';
import { EmployeesScreen } from '@/screens/administration/employees-screen';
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
    component: () => EmployeesScreen,
  },
  EmployeeForm: {
    title: 'Employee',
    path: 'employee',
    permission: 'manage',
    component: () => EmployeeFormScreen,
  },
  Catalog: {
    title: 'Catalog',
    path: 'catalog',
    permission: 'manage',
    component: () => CatalogScreen,
  },
  CatalogItemForm: {
    title: 'Catalog item',
    path: 'catalog-item',
    permission: 'manage',
    component: () => CatalogItemFormScreen,
  },
};
