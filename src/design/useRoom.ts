import { useWindowDimensions, type FlexStyle } from 'react-native';

/** For a child of a wrapping row: it takes at least `width`, more with large text, before its neighbours drop below. */
export function useRoom(width: number): FlexStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * useWindowDimensions().fontScale };
}
