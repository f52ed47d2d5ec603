import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

const TOAST_DURATION_MS = 2_500;
const ACTION_TOAST_DURATION_MS = 6_000;

export type ToastAction = { label: string; onPress: () => void };
export type ToastMessage = MessageOptions & { action?: ToastAction };

export function showToast(text: string, action?: ToastAction): void {
  const toast: ToastMessage = {
    message: text,
    action,
    duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  };
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(text);
}

export function playSaveHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
