import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {Column, Grid} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {useIsWide} from '../../../hooks/useIsWide';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 700;

/** Returns 2 on an upright tablet, otherwise 1. */
export function useCardColumnCount(): number {
  const isWide = useIsWide();
  const {width} = useWindowDimensions();
  return !isWide && width >= TWO_COLUMN_MIN_WINDOW_WIDTH ? 2 : 1;
}

export function CardSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  const columnCount = useCardColumnCount();
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Grid columnCount={columnCount}>{children}</Grid>
    </Column>
  );
}
