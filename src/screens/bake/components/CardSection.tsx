import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {Column, Grid} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {useIsWide} from '../../../hooks/useIsWide';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 700;

/** Titled cards: in two columns on an upright tablet, otherwise in one. */
export function CardSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  const isWide = useIsWide();
  const {width} = useWindowDimensions();
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Grid
        columnCount={!isWide && width >= TWO_COLUMN_MIN_WINDOW_WIDTH ? 2 : 1}>
        {children}
      </Grid>
    </Column>
  );
}
