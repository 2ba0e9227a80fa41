import {Button} from '../../../components/Button';
import {countGroupChoices, fillGroup} from '../../../domain/menu/modifiers';
import type {LineModifier, ModifierGroup} from '../../../domain/types';

interface FillGroupButtonProps {
  /** The item's groups that allow repeats. It must not be empty. */
  groups: ModifierGroup[];
  selection: LineModifier[];
  onChange(selection: LineModifier[]): void;
}

/** Repeats the last choice of `selection` until its group is full. */
export function FillGroupButton({
  groups,
  selection,
  onChange,
}: FillGroupButtonProps) {
  const isLastChoice = ({id}: {id: string}) =>
    id === selection.at(-1)?.optionId;
  const group =
    groups.find(({options}) => options.some(isLastChoice)) ?? groups[0];
  const freeCount = group.maxSelect - countGroupChoices(selection, group);
  const option = freeCount > 0 && group.options.find(isLastChoice);
  return (
    <Button
      variant="tinted"
      label={
        option
          ? `Fill the other ${freeCount} with ${option.name}`
          : 'Fill the rest'
      }
      disabled={!option}
      onPress={() => option && onChange(fillGroup(selection, group, option))}
    />
  );
}
