import { useWindowDimensions } from 'react-native';

/** In points at the normal text size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone or with large text, where icons replace the labels of some buttons. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
