import type { Colors, Tone } from '@/constants/theme';

const SURFACE_ALPHA_HEX = '1F';

/** Returns the translucent background for text or an icon of `tone`. */
export function getToneSurface(colors: Colors, tone: Tone): string {
  return tone === 'accent' ? colors.accentSurface : `${colors[tone]}${SURFACE_ALPHA_HEX}`;
}
