import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryFrame } from '@/components/entry/entry-frame';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { showFailure } from '@/components/ui/toast';
import { useSession } from '@/context/session';
import { useWorkplace } from '@/context/workplace';

export function CenterPickerScreen(): ReactElement {
  const { chooseCenter, signOut } = useSession();
  const { centers } = useWorkplace();
  return (
    <EntryFrame title="Choose a center" subtitle="You can change it later in Settings.">
      <View className="gap-2">
        {centers.map(({ id, name, address }) => (
          <View key={id} className="rounded-card border border-outline">
            <ListRow
              icon="storefront-outline"
              title={name}
              subtitle={address}
              onPress={() => chooseCenter(id).catch(showFailure)}
            />
          </View>
        ))}
      </View>
      <Button variant="quiet" label="Sign out" onPress={() => signOut().catch(showFailure)} />
    </EntryFrame>
  );
}
