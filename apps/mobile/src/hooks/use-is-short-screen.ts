import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** True on phones where decoration has to give way to the screen's main action. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
