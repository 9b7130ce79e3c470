import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { conflict } from '@salon/core/refusal';

/** Only iOS tells what became of the message. Elsewhere it is `unknown`. */
export type ComposerResult = 'sent' | 'cancelled' | 'unknown';

/** Opens the device's own messaging app with a text ready to send. */
export async function composeText(phone: string, text: string): Promise<ComposerResult> {
  if (!(await isAvailableAsync())) {
    throw conflict('no_composer', 'This device cannot send texts. E-mail or print the receipt.');
  }
  return (await sendSMSAsync(phone, text)).result;
}
