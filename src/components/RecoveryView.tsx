import type {PropsWithChildren} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {FallbackProps} from './ErrorBoundary';
import {IconTile} from './IconTile';

/** Stands in for content that crashed. `children` are further ways out. */
export function RecoveryView({
  onRetry,
  hasRetried,
  children,
}: PropsWithChildren<FallbackProps>) {
  return (
    <EmptyState
      picture={<IconTile icon="construct-outline" tone="warning" size={72} />}
      title={hasRetried ? 'This still won’t open' : 'Something went wrong here'}
      message="Your sales and everything you saved are safe, and syncing carries on.">
      <Button size="large" label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
