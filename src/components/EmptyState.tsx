import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {Column, ScrollColumn} from './layout';
import {Text} from './Text';

interface EmptyStateProps {
  /** An Illustration or an IconTile. */
  picture: ReactNode;
  title: string;
  message?: string;
}

/** Fills its parent with a centered message. `children` are the next actions. */
export function EmptyState({
  picture,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <ScrollColumn contentContainerStyle={styles.container}>
      {picture}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: {maxWidth: 400},
  actions: {width: '100%', maxWidth: 320, marginTop: spacing.sm},
});
