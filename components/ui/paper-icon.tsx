import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from './icon';

/** The Material icon names that react-native-paper-dates requests. */
const IONICON_BY_MATERIAL_NAME: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
  'pencil-outline': 'pencil-outline',
};

export function renderPaperIcon({ name, color, size }: { name: string; color?: string; size: number }): ReactNode {
  return <Ionicons aria-hidden name={IONICON_BY_MATERIAL_NAME[name] ?? 'ellipse-outline'} color={color} size={size} />;
}
