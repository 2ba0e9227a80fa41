import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {Badge} from '../../../components/Badge';
import {Column, Grid, Row} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {
  addChoice,
  countGroupChoices,
  countOptionChoices,
  describeGroupRule,
  isGroupSatisfied,
  removeChoice,
} from '../../../domain/menu/modifiers';
import type {
  LineModifier,
  ModifierGroup,
  ModifierOption,
} from '../../../domain/types';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useIsMedium} from '../../../hooks/useIsWide';
import {OptionButton} from './OptionButton';

interface ModifierGroupPickerProps {
  group: ModifierGroup;
  /** The choices of all of the item's groups, in the order in which they were made. */
  selection: LineModifier[];
  onChange(selection: LineModifier[]): void;
}

export const ModifierGroupPicker = memo(
  ({group, selection, onChange}: ModifierGroupPickerProps) => {
    const isMedium = useIsMedium();
    const businessDate = useBusinessDate();
    const freeCount = group.maxSelect - countGroupChoices(selection, group);
    const isRadioGroup = group.minSelect === 1 && group.maxSelect === 1;

    const pressOption = useLatestCallback((option: ModifierOption) => {
      const togglesOff =
        !group.allowRepeats &&
        !isRadioGroup &&
        countOptionChoices(selection, option.id) > 0;
      onChange(
        togglesOff
          ? removeChoice(selection, option.id)
          : addChoice(selection, group, option),
      );
    });
    const decreaseOption = useLatestCallback((option: ModifierOption) =>
      onChange(removeChoice(selection, option.id)),
    );

    return (
      <Column gap="md">
        <Row>
          <Column fill>
            <SectionLabel>{group.name}</SectionLabel>
          </Column>
          <RuleBadge group={group} selection={selection} />
        </Row>
        <Grid columnCount={isMedium ? 3 : 2} gap="sm">
          {group.options.map(option => {
            const choiceCount = countOptionChoices(selection, option.id);
            return (
              <OptionButton
                key={option.id}
                option={option}
                businessDate={businessDate}
                choiceCount={choiceCount}
                role={isRadioGroup ? 'radio' : 'checkbox'}
                disabled={
                  freeCount <= 0 && group.maxSelect > 1 && choiceCount === 0
                }
                onPress={pressOption}
                onDecrease={group.allowRepeats ? decreaseOption : undefined}
              />
            );
          })}
        </Grid>
      </Column>
    );
  },
);

function RuleBadge({
  group,
  selection,
}: Omit<ModifierGroupPickerProps, 'onChange'>) {
  const label = group.allowRepeats
    ? `${countGroupChoices(selection, group)} of ${group.maxSelect}`
    : describeGroupRule(group);
  if (!isGroupSatisfied(selection, group)) {
    return <Badge tone="warning" label={label} />;
  }
  return group.minSelect > 0 ? (
    <Badge tone="success" icon="checkmark" label={label} />
  ) : (
    <Badge label={label} />
  );
}
