import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** A view's width: 0 until it is laid out, and its last real width while its screen is hidden. */
export function useWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const keep = (measured: number) => measured > 0 && setWidth(Math.floor(measured));
  // Measuring before the first paint spares the chart an empty frame.
  useLayoutEffect(() => void keep(ref.current?.offsetWidth ?? 0), []);
  return [width, { ref, onLayout: ({ nativeEvent }: LayoutChangeEvent) => keep(nativeEvent.layout.width) }] as const;
}
