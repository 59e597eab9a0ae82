import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansMono_500Medium } from '@expo-google-fonts/noto-sans-mono/500Medium';
import { NotoSansMono_700Bold } from '@expo-google-fonts/noto-sans-mono/700Bold';

/** Android cannot select a weight within a family that was loaded at run time, so each weight is a family. */
export const FONT_ASSETS = {
  'Inter-400': Inter_400Regular,
  'Inter-500': Inter_500Medium,
  'Inter-600': Inter_600SemiBold,
  'Inter-700': Inter_700Bold,
  'NotoSansDevanagari-400': NotoSansDevanagari_400Regular,
  'NotoSansDevanagari-500': NotoSansDevanagari_500Medium,
  'NotoSansDevanagari-600': NotoSansDevanagari_600SemiBold,
  'NotoSansDevanagari-700': NotoSansDevanagari_700Bold,
  'NotoSansMono-500': NotoSansMono_500Medium,
  'NotoSansMono-700': NotoSansMono_700Bold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
export type FontWeight = '400' | '500' | '600' | '700';

export function hasDevanagari(text: string): boolean {
  return /[\u0900-\u097F]/.test(text);
}

/** Inter has no Devanagari, so the family follows the text and not the app's language. */
export function getFontFamily(text: string, weight: FontWeight): FontFamily {
  return hasDevanagari(text) ? `NotoSansDevanagari-${weight}` : `Inter-${weight}`;
}
