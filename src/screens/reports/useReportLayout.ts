import {useWindowDimensions} from 'react-native';

const MEDIUM_MIN_WINDOW_WIDTH = 700;
const LARGE_MIN_WINDOW_WIDTH = 1150;

export type ReportLayout = 'small' | 'medium' | 'large';

export function useReportLayout(): ReportLayout {
  const {width} = useWindowDimensions();
  if (width >= LARGE_MIN_WINDOW_WIDTH) {
    return 'large';
  }
  return width >= MEDIUM_MIN_WINDOW_WIDTH ? 'medium' : 'small';
}
