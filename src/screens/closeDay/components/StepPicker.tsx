import {StyleSheet} from 'react-native';
import {useCardStyles} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Column, Row, ScrollColumn} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsWide} from '../../../hooks/useIsWide';
import {radii, spacing} from '../../../theme/tokens';
import type {ClosingStep, StepName} from '../useClosingSteps';

/** Five names share a phone's width. */
const MAX_STRIP_FONT_SCALE = 1.15;

interface StepPickerProps {
  steps: ClosingStep[];
  value: StepName;
  onChange(name: StepName): void;
}

/** A sidebar on a tablet, and a strip above the step on a phone. */
export function StepPicker({steps, value, onChange}: StepPickerProps) {
  const isWide = useIsWide();
  const cardStyles = useCardStyles();
  const items = steps.map(({name, icon, isDone, status}) => (
    <Touchable
      key={name}
      role="radio"
      label={`${name}, ${status}`}
      aria-checked={name === value}
      onPress={() => onChange(name)}
      style={[
        cardStyles.card,
        isWide ? styles.sidebarItem : styles.stripItem,
        name === value && cardStyles.selected,
      ]}>
      <IconTile
        icon={isDone ? 'checkmark' : icon}
        tone={isDone ? 'success' : 'primary'}
        size={isWide ? 48 : 32}
      />
      {isWide ? (
        <Column fill gap="xxs">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {status}
          </Text>
        </Column>
      ) : (
        <Text
          variant="badge"
          maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {name}
        </Text>
      )}
    </Touchable>
  ));
  return isWide ? (
    <ScrollColumn
      role="radiogroup"
      aria-label="Steps"
      gap="md"
      style={styles.sidebar}>
      {items}
    </ScrollColumn>
  ) : (
    <Row role="radiogroup" aria-label="Steps" gap="xs">
      {items}
    </Row>
  );
}

const styles = StyleSheet.create({
  sidebar: {flexGrow: 0, flexShrink: 0, width: 280},
  sidebarItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  stripItem: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
