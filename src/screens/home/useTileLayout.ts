import {useWindowDimensions} from 'react-native';
import {splitIntoChunks} from '../../domain/collections';
import {type Section, SECTIONS_BY_ROLE} from '../../domain/permissions';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsWide} from '../../hooks/useIsWide';
import {sizes} from '../../theme/tokens';

const DETAILS_MIN_WINDOW_WIDTH = 600;
const THREE_COLUMN_MIN_WIDTH = 790;
export const SIDE_COLUMN_WIDTH = 276;

export type TileSection = Exclude<Section, 'Home'>;

interface TileLayout {
  rows: TileSection[][];
  /** Whether the tiles are wide enough for their detail rows. */
  hasDetails: boolean;
}

/** Arranges the current role's tiles without a gap: the first row holds the remainder. */
export function useTileLayout(): TileLayout {
  const {width} = useWindowDimensions();
  const {role} = useAppSelector(selectCurrentStaff);
  const sections = SECTIONS_BY_ROLE[role].filter(section => section !== 'Home');
  const availableWidth = useIsWide()
    ? width - sizes.railWidth - SIDE_COLUMN_WIDTH
    : width;
  const columnCount = availableWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  const firstRowLength = sections.length % columnCount || columnCount;
  return {
    rows: [
      sections.slice(0, firstRowLength),
      ...splitIntoChunks(sections.slice(firstRowLength), columnCount),
    ],
    hasDetails: sections.length === 1 || width >= DETAILS_MIN_WINDOW_WIDTH,
  };
}
