import type { HapticEffect } from '@pos/mobile/src/services';

export function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect: HapticEffect) => void playedEffects.push(effect) };
}
