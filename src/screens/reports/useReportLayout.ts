import {useWindowDimensions} from 'react-native';
import {useIsMedium} from '../../hooks/useIsWide';

const LARGE_MIN_WINDOW_WIDTH = 1150;

export type ReportLayout = 'small' | 'medium' | 'large';

export function useReportLayout(): ReportLayout {
  const {width} = useWindowDimensions();
  const isMedium = useIsMedium();
  if (width >= LARGE_MIN_WINDOW_WIDTH) {
    return 'large';
  }
  return isMedium ? 'medium' : 'small';
}
