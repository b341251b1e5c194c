import { useWindowDimensions } from 'react-native';

const MIN_FIELD_WIDTH = 135;

/** Returns the style of a field that shares its row with another, unless large text needs the whole width. */
export function useHalfWidth() {
  return {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2),
  } as const;
}
