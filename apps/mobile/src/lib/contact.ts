import { Linking } from 'react-native';
import { conflict } from '@salon/core/refusal';

/** Hands a number to the device's dialer or messaging app, without its extension. */
export async function contactBy(way: 'tel' | 'sms', phone: string): Promise<void> {
  const [number = ''] = phone.normalize('NFKC').split(/ext|x|#/i);
  try {
    await Linking.openURL(`${way}:${number.replace(/[^\d+]/g, '')}`);
  } catch {
    throw conflict('no_phone', `This device cannot ${way === 'tel' ? 'call' : 'text'} ${phone}`);
  }
}
