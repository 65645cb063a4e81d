import { useWindowDimensions } from 'react-native';

/** True when the system's text is so large that decoration should give up its room. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.35;
