import { useWindowDimensions, type ViewStyle } from 'react-native';

/** Two to a wrapping row, or one when large text leaves each less than `least` points of it. */
export function useHalfWidth(least: number): ViewStyle {
  return { flexGrow: 1, flexBasis: '40%', minWidth: least * Math.min(useWindowDimensions().fontScale, 2) };
}
