import type { Colors, Tone } from '@/constants/theme';

const SURFACE_ALPHA_HEX = '1F';

/** Returns the translucent background for text or an icon of `tone`. */
export function getToneSurface(colors: Colors, tone: Tone): string {
  if (tone === 'accent') return colors.accentSurface;
  // A tint of the warning text colour looks red in the light theme.
  return `${colors[tone === 'warning' ? 'verdictForeign' : tone]}${SURFACE_ALPHA_HEX}`;
}
