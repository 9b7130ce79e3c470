import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Tone } from '@/constants/theme';
import { messageOf } from '@/services/errors';

export interface Toast {
  message: string;
  tone: Tone;
  /** Such as Undo. What it throws shows as another toast. */
  action?: { label: string; onPress: () => unknown };
}

/** `ToastHost` shows each new one. */
export const useLatestToast = create<Toast | null>(() => null);

/** Shows a short message in place of the last one. Works outside components too. */
export function showToast(message: string, options?: Partial<Omit<Toast, 'message'>>): void {
  AccessibilityInfo.announceForAccessibility(message);
  useLatestToast.setState({ ...options, message, tone: options?.tone ?? 'good' }, true);
}

export function forgetToast(): void {
  useLatestToast.setState(null, true);
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error), { tone: 'bad' });
}

/** Runs an action that answers at once, and shows what it throws. */
export function reportingFailure(action: () => void): void {
  try {
    action();
  } catch (error) {
    showFailure(error);
  }
}
