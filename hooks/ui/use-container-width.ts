import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** Returns the width of the view that receives `onLayout`, or the window's width before the first layout. */
export function useContainerWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const window = useWindowDimensions();
  const [width, setWidth] = useState<number | null>(null);
  return { width: width || window.width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
