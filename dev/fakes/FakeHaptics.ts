import type { HapticFeedback, Haptics } from '@/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}
