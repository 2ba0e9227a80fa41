import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';

export type SoldOutAction = 'putOnSale' | 'schedule';

interface SoldOutPromptProps {
  name: string;
  onClose(action?: SoldOutAction): void;
}

/** Offers the two ways to sell an item or option that is sold out today. */
export function SoldOutPrompt({name, onClose}: SoldOutPromptProps) {
  return (
    <Sheet
      title="Sold out today"
      width="narrow"
      onClose={() => onClose()}
      footer={
        <>
          <Button
            variant="tinted"
            icon="calendar-outline"
            label="Order for a later day"
            onPress={() => onClose('schedule')}
          />
          <Button
            size="large"
            label="Put on sale"
            onPress={() => onClose('putOnSale')}
          />
        </>
      }>
      <Text color="textMuted">
        {name} is marked sold out until tomorrow. Put it on sale if there is
        more.
      </Text>
    </Sheet>
  );
}
