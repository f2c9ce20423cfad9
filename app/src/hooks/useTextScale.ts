import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../constants/theme';

const LARGE_FROM = 1.3;

/** How much the device enlarges text. Room that is kept for words grows with it. */
export function useTextScale(): number {
  return Math.min(MAX_TEXT_SCALE, Math.max(1, useWindowDimensions().fontScale));
}

/** Text is so large that what usually stands side by side needs a line each. */
export function useIsTextLarge(): boolean {
  return useTextScale() >= LARGE_FROM;
}
