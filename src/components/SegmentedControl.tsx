import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, sizes, spacing} from '../theme/tokens';
import type {Choice, ChoiceProps} from './choices';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {Touchable, touchStyles} from './Touchable';

export interface Segment<Value> extends Choice<Value> {
  isIconOnly?: boolean;
  /** Disables the segment, and is shown under its label. */
  disabledReason?: string;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  choices: Segment<Value>[];
  /** Required inside a row, which Yoga would otherwise fill with the growing segments. */
  fitsContent?: boolean;
}

/** Not a disabled Touchable, whose opacity would make the reason illegible. */
function DisabledSegment({label, disabledReason}: Segment<string>) {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="radio"
      aria-label={`${label}, ${disabledReason}`}
      aria-checked={false}
      aria-disabled
      justify="center"
      style={styles.segment}>
      <Text
        variant="bodyStrong"
        align="center"
        style={[styles.label, touchStyles.disabled]}>
        {label}
      </Text>
      <Text variant="badge" color="textMuted" align="center">
        {disabledReason}
      </Text>
    </Column>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
  fitsContent,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        if (choice.disabledReason) {
          return <DisabledSegment key={choice.value} {...choice} />;
        }
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, fitsContent && styles.fittedSegment]}>
            <Row
              gap="sm"
              justify="center"
              style={[styles.thumb, isSelected && styles.selectedThumb]}>
              {choice.icon && <Icon name={choice.icon} color={color} />}
              {!choice.isIconOnly && (
                <Text
                  variant="bodyStrong"
                  color={color}
                  align="center"
                  style={styles.label}>
                  {choice.label}
                </Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.minTouchTarget,
    paddingVertical: spacing.xs,
  },
  fittedSegment: {flexGrow: 0},
  thumb: {
    minHeight: sizes.minTouchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - spacing.xs,
  },
  selectedThumb: {backgroundColor: colors.primary},
  label: {flexShrink: 1, fontSize: 14},
}));
