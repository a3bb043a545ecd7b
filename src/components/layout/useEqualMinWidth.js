import useScreenSpace from './useScreenSpace';

/**
 * Returns a `minWidth` that makes `itemCount` items in a row equally wide,
 * until a label needs more. The shares stay under 100%, because Yoga resolves
 * them against the row's parent and so ignores the row's padding.
 */
const useEqualMinWidth = itemCount =>
  `${(useScreenSpace().isNarrow ? 80 : 96) / itemCount}%`;

export default useEqualMinWidth;
