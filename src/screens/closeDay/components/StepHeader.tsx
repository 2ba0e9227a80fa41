import type {PropsWithChildren} from 'react';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {useIsMedium} from '../../../hooks/useIsWide';

/** `children` is the step's action: beside the text on a tablet, and below it on a phone. */
export function StepHeader({
  title,
  message,
  children,
}: PropsWithChildren<{title: string; message: string}>) {
  const isMedium = useIsMedium();
  const Container = isMedium ? Row : Column;
  return (
    <Container gap="md">
      <Column fill={isMedium} gap="xxs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
      {children}
    </Container>
  );
}
