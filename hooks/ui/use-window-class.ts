import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_REGULAR_HEIGHT = 720;
const LARGE_TEXT_WIDTH_LIMIT = 270;

/** Each flag compares the window's size divided by the system's font scale. */
export interface WindowClass {
  isNarrow: boolean;
  isShort: boolean;
  /** A line has room for about two words, as on a phone with 150% text or more. */
  isLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isLargeText: width / fontScale < LARGE_TEXT_WIDTH_LIMIT,
  };
}
