export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
