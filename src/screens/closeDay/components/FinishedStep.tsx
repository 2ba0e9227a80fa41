import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';

export function FinishedStep(props: {title: string; message: string}) {
  return (
    <EmptyState
      picture={<IconTile icon="checkmark-done" tone="success" size={72} />}
      {...props}
    />
  );
}
