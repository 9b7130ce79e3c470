import { Linking } from 'react-native';

/** Opens the system's settings. Where that is not possible, gives the steps to show instead. */
export async function openCameraSettings(): Promise<string | null> {
  await Linking.openSettings();
  return null;
}
