import type { ReactElement } from 'react';
import { roleLabels } from '@salon/core/access/permissions';
import { AddButton } from '@/components/ui/add-button';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useRead } from '@/hooks/use-read';
import type { ScreenProps } from '@/navigation/params';

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactElement {
  const employees = useRead('listEmployees', {});
  return (
    <Screen
      title="Employees"
      scroll={false}
      actions={
        <Button
          compact
          variant="onDark"
          icon="pricetags-outline"
          label="Catalog"
          onPress={() => navigation.navigate('Catalog')}
        />
      }
      floating={
        <AddButton label="New employee" onPress={() => navigation.navigate('EmployeeForm')} />
      }
    >
      <LoadState read={employees}>
        {({ items }) => (
          <List
            items={[...items].sort((a, b) => Number(b.active) - Number(a.active))}
            keyOf={({ id }) => id}
            renderItem={({ id, name, role, active }) => (
              <ListRow
                person
                title={name}
                subtitle={roleLabels[role]}
                trailing={
                  active ? <Badge tone="good" label="Active" /> : <Badge label="Inactive" />
                }
                onPress={() => navigation.navigate('EmployeeForm', { employeeId: id })}
              />
            )}
          />
        )}
      </LoadState>
    </Screen>
  );
}
