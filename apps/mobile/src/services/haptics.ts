export type HapticEffect = 'selection' | 'lightImpact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
