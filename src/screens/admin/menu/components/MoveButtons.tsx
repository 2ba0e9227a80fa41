import {IconButton} from '../../../../components/Button';

interface MoveButtonsProps {
  name: string;
  index: number;
  entryCount: number;
  onMove(toIndex: number): void;
}

export function MoveButtons({
  name,
  index,
  entryCount,
  onMove,
}: MoveButtonsProps) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === entryCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
