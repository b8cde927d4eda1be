export type HapticFeedback = 'press' | 'success' | 'error';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
