import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {Logo} from './illustrations/Logo';
import {Column, ScrollColumn} from './layout';
import {Text} from './Text';

interface WelcomeScreenProps {
  title: string;
  subtitle?: string;
  maxWidth?: number;
}

/** A centered page under the logo, for the screens that come before Home. */
export function WelcomeScreen({
  title,
  subtitle,
  maxWidth = 420,
  children,
}: PropsWithChildren<WelcomeScreenProps>) {
  return (
    <ScrollColumn contentContainerStyle={styles.page}>
      <Column gap="xl" style={[styles.content, {maxWidth}]}>
        <Column gap="md" align="center">
          <Logo size={56} />
          <Column gap="xs">
            <Text role="heading" variant="statValue" align="center">
              {title}
            </Text>
            {subtitle ? (
              <Text color="textMuted" align="center">
                {subtitle}
              </Text>
            ) : null}
          </Column>
        </Column>
        {children}
      </Column>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  content: {width: '100%'},
});
