import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the content of the scroll view that receives `scrollViewProps` is taller than its frame. */
export function useScrollOverflow(): ScrollOverflow {
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    // The two heights are rounded to pixels separately.
    isOverflowing: contentHeight > frameHeight + 1,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
