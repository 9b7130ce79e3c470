import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { roleLabels, roles, type Role } from '@salon/core/access/permissions';
import { isBookableByDefault } from '@salon/core/access/providers';
import type { Employee } from '@salon/core/contract/employees';
import { limits } from '@salon/core/limits';
import { FutureBookings } from '@/components/administration/future-bookings';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { Card, RowGroup } from '@/components/ui/card';
import { Choice, MultiChoice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { PercentField } from '@/components/ui/number-fields';
import { PendingScreen } from '@/components/ui/pending-screen';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { SwitchRow } from '@/components/ui/toggles';
import { useWorkplace } from '@/context/workplace';
import { useEmployeeForm } from '@/hooks/use-employee-form';
import { useRead } from '@/hooks/use-read';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const ROLE_OPTIONS = roles.map((role) => ({ value: role, label: roleLabels[role] }));

function EmployeeLinks({ employee: { id, bookable } }: { employee: Employee }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {bookable && (
        <ListRow
          icon="time-outline"
          title="Working hours"
          onPress={() => navigation.navigate('WorkingHours', { providerId: id })}
        />
      )}
      <ListRow
        icon="wallet-outline"
        title="Earnings"
        onPress={() => navigation.navigate('Earnings', { employeeId: id })}
      />
    </RowGroup>
  );
}

function EmployeeForm({ employee }: { employee?: Employee }): ReactElement {
  const navigation = useAppNavigation();
  const ownCenters = useWorkplace().centers;
  const centers = useRead('listCenters', {}).data?.items ?? ownCenters;
  const form = useEmployeeForm(employee, () => {
    showToast('Employee saved');
    navigation.goBack();
  });
  const active = useWatch({ control: form.control, name: 'active' });
  // Someone who has a column keeps it through a change of role: they may have bookings.
  const suggestBookable = (role: Role): void =>
    form.setValue('bookable', employee?.bookable === true || isBookableByDefault(role));

  return (
    <Screen
      title={employee ? 'Edit employee' : 'New employee'}
      subtitle={employee?.name}
      unsaved={form.unsaved}
      footer={<SaveBar form={form} />}
    >
      <NeedsConnection />
      {employee && <EmployeeLinks employee={employee} />}
      <Card>
        <FormField form={form} name="name" as={TextField} kind="name" label="Name" />
        <FormField form={form} name="username" as={TextField} kind="code" label="Username" />
        <FormField
          form={form}
          name="password"
          as={TextField}
          kind="password"
          label={employee ? 'New password' : 'Password'}
          hint={
            employee
              ? 'Leave it empty to keep the present one.'
              : `${limits.passwordMinLength} characters or more.`
          }
          autoComplete="new-password"
        />
      </Card>
      <Card>
        <FormField
          form={form}
          name="role"
          as={Choice}
          fill
          label="Role"
          options={ROLE_OPTIONS}
          onChanged={suggestBookable}
        />
        <FormField
          form={form}
          name="centerIds"
          as={MultiChoice}
          label="Centers"
          options={centers.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormField
          form={form}
          name="commissionRate"
          as={PercentField}
          label="Commission rate"
          hint="Of each service, after its discount."
        />
        <FormField
          form={form}
          name="bookable"
          as={SwitchRow}
          label="Bookable"
          hint="Has a column on the schedule."
        />
        <FormField form={form} name="active" as={SwitchRow} label="Active" hint="Can sign in." />
      </Card>
      {employee && !active && <FutureBookings employee={employee} />}
    </Screen>
  );
}

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>): ReactElement {
  const id = route.params?.employeeId;
  const employees = useRead('listEmployees', {});
  const employee = employees.data?.items.find((item) => item.id === id);
  if (id && !employee) return <PendingScreen title="Employee" read={employees} />;
  return <EmployeeForm key={id} employee={employee} />;
}
