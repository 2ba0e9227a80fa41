import type {PropsWithChildren} from 'react';
import {Column, Grid} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {useIsMedium, useIsWide} from '../../../hooks/useIsWide';

/** Returns 2 on an upright tablet, otherwise 1. */
export function useCardColumnCount(): number {
  const isWide = useIsWide();
  return useIsMedium() && !isWide ? 2 : 1;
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
