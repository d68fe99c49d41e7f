import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** True when enlarged text leaves too little width for side-by-side controls. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
