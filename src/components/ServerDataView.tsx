import type {ReactNode} from 'react';
import type {ServerData} from '../hooks/useServerData';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {IconTile} from './IconTile';
import {Column} from './layout';
import {Skeleton} from './Skeleton';

const DEFAULT_SKELETON = [0, 1, 2].map(key => (
  <Skeleton key={key} height={88} />
));

interface ServerDataViewProps<Data> {
  state: ServerData<Data>;
  /** Names the data within a sentence: "this report". */
  subject: string;
  offlineMessage?: string;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loaded data of `useServerData`, or else its loading, offline or error state. */
export function ServerDataView<Data>({
  state,
  subject,
  offlineMessage = `You’ll see ${subject} as soon as the connection is back.`,
  skeleton = DEFAULT_SKELETON,
  children,
}: ServerDataViewProps<Data>) {
  switch (state.status) {
    case 'loaded':
      return children(state.data);
    case 'loading':
      return (
        <Column
          accessible
          role="progressbar"
          aria-label={`Loading ${subject}`}
          gap="md">
          {skeleton}
        </Column>
      );
    case 'offline':
      return (
        <EmptyState
          picture={
            <IconTile icon="cloud-offline-outline" tone="warning" size={72} />
          }
          title="You’re offline"
          message={offlineMessage}
        />
      );
    case 'failed':
      return (
        <EmptyState
          picture={
            <IconTile icon="alert-circle-outline" tone="danger" size={72} />
          }
          title={`Couldn’t load ${subject}`}
          message={state.errorMessage}>
          <Button label="Try again" onPress={state.reload} />
        </EmptyState>
      );
  }
}
