import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { ReaderChoice } from '@/components/checkout/reader-choice';
import { ManagerSettings } from '@/components/settings/manager-settings';
import { PasswordSheet } from '@/components/settings/password-sheet';
import { Card, RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Select } from '@/components/ui/select';
import { showFailure } from '@/components/ui/toast';
import { useSession } from '@/context/session';
import { useWorkplace } from '@/context/workplace';
import type { ScreenProps } from '@/navigation/params';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { employee, center, centers } = useWorkplace();
  const { chooseCenter } = useSession();
  const [open, setOpen] = useState<'password' | 'signOut' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <Screen title="Settings">
      <SectionTitle title="This device" />
      <Card>
        <Select
          label="Active center"
          icon="storefront-outline"
          options={centers.map(({ id, name, address }) => ({
            value: id,
            label: name,
            detail: address,
          }))}
          value={center.id}
          onChange={(id) => chooseCenter(id).catch(showFailure)}
        />
      </Card>
      <ReaderChoice />
      {can(employee, 'manage') && <ManagerSettings />}
      <SectionTitle title={employee.name} />
      <RowGroup>
        {employee.bookable && (
          <ListRow
            icon="time-outline"
            title="My working hours"
            onPress={() => navigation.navigate('WorkingHours', { providerId: employee.id })}
          />
        )}
        <ListRow icon="key-outline" title="Change password" onPress={() => setOpen('password')} />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={employee.username}
          onPress={() => setOpen('signOut')}
        />
      </RowGroup>
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'signOut' && <SignOutDialog onClose={close} />}
    </Screen>
  );
}
