import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { ViewSize } from '@/lib/map/camera';

/** A hidden tab measures nothing, and must come back as it was. */
function resized(known: ViewSize, { width, height }: ViewSize): ViewSize {
  const changed = Math.abs(width - known.width) >= 1 || Math.abs(height - known.height) >= 1;
  return changed && width > 0 && height > 0 ? { width, height } : known;
}

/** A view's size, zero until it is known, with the `ref` and `onLayout` to give that view. */
export function useViewSize(): [ViewSize, RefObject<View | null>, (event: LayoutChangeEvent) => void] {
  const viewRef = useRef<View>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // The first layout event comes a frame later, and the map would be blank until then.
  useLayoutEffect(() => {
    const box = viewRef.current?.getBoundingClientRect?.();
    if (box) setSize((known) => resized(known, box));
  }, []);
  return [size, viewRef, ({ nativeEvent: { layout } }) => setSize((known) => resized(known, layout))];
}
