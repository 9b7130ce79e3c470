import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { showFailure } from '@/components/ui/toast';
import { openCameraSettings } from '@/lib/camera-settings';
import { LightPanel } from './dark-screen';

export function CameraDenied({ onRetry }: { onRetry: () => void }): ReactElement {
  const [steps, setSteps] = useState<string | null>(null);
  return (
    <LightPanel>
      <EmptyState
        icon="camera-outline"
        message="Camera access is off"
        hint="Salon POS needs permission to use the camera for before and after photos. They never go to your gallery. You can still write the note."
      />
      <View className="-mt-5 gap-2 px-5 pb-5">
        <Notice message={steps} />
        <Button
          icon="settings-outline"
          label="Open settings"
          onPress={() => openCameraSettings().then(setSteps, showFailure)}
        />
        <Button variant="quiet" label="Try again" onPress={onRetry} />
      </View>
    </LightPanel>
  );
}
