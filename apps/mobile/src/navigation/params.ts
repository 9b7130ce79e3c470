import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AdministrationParams } from './areas/administration';
import type { CheckoutParams } from './areas/checkout';
import type { FormParams } from './areas/forms';
import type { GeneralParams } from './areas/general';
import type { GuestParams } from './areas/guests';
import type { OfflineParams } from './areas/offline';
import type { RebookingParams } from './areas/rebooking';
import type { SchedulingParams } from './areas/scheduling';
import type { TreatmentParams } from './areas/treatments';

export type ScreenParams = GeneralParams &
  SchedulingParams &
  RebookingParams &
  CheckoutParams &
  TreatmentParams &
  GuestParams &
  FormParams &
  AdministrationParams &
  OfflineParams;

export type ScreenName = keyof ScreenParams;

/** The props of a screen: `{ route, navigation }: ScreenProps<'Invoice'>`. */
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}

/** The screens of someone who is signed out. */
export type EntryParams = { SignIn: undefined; Setup: { code?: string } | undefined };
