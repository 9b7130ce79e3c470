import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = 'asking' | 'granted' | 'denied';

function accessFrom(answer: Promise<{ granted: boolean }>): Promise<CameraAccess> {
  // A browser without a camera rejects, and the advice is the same.
  return answer.then(
    ({ granted }) => (granted ? 'granted' : 'denied'),
    () => 'denied',
  );
}

/** Asks on opening, and looks again on coming back from the system's settings. */
export function useCameraAccess(): { access: CameraAccess; askAgain: () => void } {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const askAgain = (): void =>
    void accessFrom(Camera.requestCameraPermissionsAsync()).then(setAccess);
  useEffect(askAgain, []);

  useEffect(() => {
    if (access !== 'denied') return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void accessFrom(Camera.getCameraPermissionsAsync()).then(setAccess);
    });
    return () => listener.remove();
  }, [access]);

  return { access, askAgain };
}
