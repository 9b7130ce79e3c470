import type { ComposerResult } from './text-composer';

export async function composeText(phone: string, text: string): Promise<ComposerResult> {
  window.open(`sms:${phone.replace(/[^\d+]/g, '')}?&body=${encodeURIComponent(text)}`, '_self');
  return 'unknown';
}
