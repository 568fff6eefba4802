import { useWindowDimensions, type ViewStyle } from 'react-native';
import { space } from '../../../design';

/** Two to a wrapping row, or one when large text leaves each less than `least` points of it. */
export function useHalfWidth(least: number): ViewStyle {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(least * Math.min(fontScale, 2), width - 2 * space.md);
  return { flexGrow: 1, flexBasis: '40%', minWidth };
}
