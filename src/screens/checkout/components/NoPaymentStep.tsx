import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';

interface NoPaymentStepProps {
  title: string;
  message: string;
  onDone(): void;
}

/** Explains why this device can take no payment for the order. */
export function NoPaymentStep({title, message, onDone}: NoPaymentStepProps) {
  return (
    <Screen title="Checkout" onBack={onDone}>
      <EmptyState
        picture={
          <IconTile icon="alert-circle-outline" tone="warning" size={72} />
        }
        title={title}
        message={message}>
        <Button size="large" label="Done" onPress={onDone} />
      </EmptyState>
    </Screen>
  );
}
