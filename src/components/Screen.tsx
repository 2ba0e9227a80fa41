import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {mapValues} from '../domain/collections';
import {preventBreaksAfterNumbers} from '../domain/text';
import {GUTTERS, useIsWide} from '../hooks/useIsWide';
import {sizes} from '../theme/tokens';
import {IconButton} from './Button';
import {Column, Row, ScrollColumn} from './layout';
import {MainAction} from './MainAction';
import {limitLines, Text} from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({title, subtitle, leading, actions}: HeaderProps) {
  return (
    <Row style={styles.header}>
      {leading}
      <Column fill gap="xxs">
        <Text role="heading" variant="title" {...limitLines(title, 2)}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {preventBreaksAfterNumbers(subtitle)}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

interface ScreenProps extends Omit<HeaderProps, 'leading'> {
  onBack?(): void;
  /** Scrolls the body. Leave it off for a body that holds its own list. */
  scroll?: boolean;
  /** Stays at the bottom, below the body. */
  footer?: ReactNode;
  /** A single button, in place of `footer`. */
  mainAction?: ReactNode;
}

/** A header above a padded body. */
export function Screen({
  onBack,
  scroll,
  mainAction,
  footer = mainAction && <MainAction>{mainAction}</MainAction>,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const isWide = useIsWide();
  const gap = isWide ? 'lg' : 'md';
  const {topPadding, sidePadding, bottomPadding} = isWide
    ? gutterStyles.wide
    : gutterStyles.narrow;
  return (
    <Column fill gap={gap} style={topPadding}>
      <Column style={sidePadding}>
        <Header
          {...headerProps}
          leading={
            onBack && (
              <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            )
          }
        />
      </Column>
      {scroll ? (
        <ScrollColumn
          gap={gap}
          contentContainerStyle={[sidePadding, bottomPadding]}>
          {children}
        </ScrollColumn>
      ) : (
        <Column fill gap={gap} style={sidePadding}>
          {children}
        </Column>
      )}
      {footer ? (
        <Column gap="sm" style={[sidePadding, bottomPadding]}>
          {footer}
        </Column>
      ) : null}
    </Column>
  );
}

const gutterStyles = mapValues(GUTTERS, gutter =>
  StyleSheet.create({
    topPadding: {paddingTop: gutter - 4},
    sidePadding: {paddingHorizontal: gutter},
    bottomPadding: {paddingBottom: gutter},
  }),
);

const styles = StyleSheet.create({header: {minHeight: sizes.minTouchTarget}});
