import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** On a short screen, the floating buttons are level with the first lines below the month grid. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
