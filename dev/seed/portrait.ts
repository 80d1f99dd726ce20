import { Resvg } from '@resvg/resvg-js';
import { createRandom } from './random';

const BACKGROUND_COLORS = [
  '#BFDBFE',
  '#BBF7D0',
  '#FDE68A',
  '#C7D2FE',
  '#FED7AA',
  '#E9D5FF',
  '#A5F3FC',
  '#FECACA',
  '#D9F99D',
];
// Skin runs from light to dark and hair from dark to light, so a prefix of the hair colours contrasts with each skin.
const SKIN_COLORS = ['#F5D0B0', '#EBC19A', '#E0A878', '#C68B59', '#A56B42', '#7C4A2D'];
const HAIR_COLORS = ['#1C1410', '#2E1F14', '#111827', '#5B3A1E', '#8B5A2B', '#B4500F'];
const SHIRT_COLORS = ['#0F766E', '#BE185D', '#7C3AED', '#B45309', '#047857', '#0369A1', '#475569'];
const UNIFORM_COLOR = '#1E3A8A';

export interface PortraitTraits {
  hasLongHair: boolean;
  age: 'child' | 'adult' | 'senior';
  /** People with the same key share a skin and hair colour. */
  familyKey?: string;
}

/** Draws a flat portrait as a PNG. The same `seed` gives the same picture. */
export function drawPortrait(seed: string, { hasLongHair, age, familyKey }: PortraitTraits): Uint8Array {
  const random = createRandom(seed);
  const familyRandom = createRandom(familyKey ?? `${seed}:family`);
  const skin = familyRandom.pickItem(SKIN_COLORS);
  const hair =
    age === 'senior'
      ? '#9CA3AF'
      : familyRandom.pickItem(HAIR_COLORS.slice(0, HAIR_COLORS.length - SKIN_COLORS.indexOf(skin)));
  const hasGlasses = age === 'senior' || random.getInteger(6) === 0;
  const hasBeard = age !== 'child' && !hasLongHair && random.getInteger(3) === 0;
  const shapes = [
    `<rect width="100" height="100" fill="${random.pickItem(BACKGROUND_COLORS)}"/>`,
    hasLongHair && `<path d="M25 75V42a25 27 0 0 1 50 0v33z" fill="${hair}"/>`,
    `<path d="M13 100c1-19 16-26 37-26s36 7 37 26z" fill="${age === 'child' ? UNIFORM_COLOR : random.pickItem(SHIRT_COLORS)}"/>`,
    `<rect x="43" y="60" width="14" height="19" rx="7" fill="${skin}"/><ellipse cx="50" cy="46" rx="19.5" ry="22" fill="${skin}"/>`,
    hasBeard && `<path d="M31 50c2 14 9 20 19 20s17-6 19-20c-4 9-10 13-19 13s-15-4-19-13z" fill="${hair}"/>`,
    `<path d="M29.5 46C27 28 37 19 50 19s23 9 20.5 27c-2-7-4-10-8-13-7 4-16 5-27 4-3 2-5 5-6 9z" fill="${hair}"/>`,
    '<g fill="#1F2937"><circle cx="42.5" cy="47" r="2"/><circle cx="57.5" cy="47" r="2"/></g>',
    '<path d="M43.5 56q6.5 5 13 0" fill="none" stroke="#1F2937" stroke-width="1.8" stroke-linecap="round"/>',
    hasGlasses &&
      '<g fill="none" stroke="#1F2937" stroke-width="1.2"><circle cx="42.5" cy="47" r="5.5"/><circle cx="57.5" cy="47" r="5.5"/><path d="M48 47h4"/></g>',
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes.filter(Boolean).join('')}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: 400 }, font: { loadSystemFonts: false } }).render().asPng();
}
