import {ScrollView} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, sizes, spacing} from '../theme/tokens';
import type {ChoiceProps} from './choices';
import {Row} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({label, selected, role = 'radio', onPress}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selectedChip]}>
      <Text
        variant="bodyStrong"
        color={selected ? 'onPrimary' : 'text'}
        numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function ChoiceChips<Value extends string>({
  choices,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'>) {
  return choices.map(choice => (
    <Chip
      key={choice.value}
      label={choice.label}
      selected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}

/** A single choice in chips that wrap. */
export function ChipGroup<Value extends string>({
  label,
  ...choiceProps
}: ChoiceProps<Value>) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      <ChoiceChips {...choiceProps} />
    </Row>
  );
}

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** The parent's horizontal padding, over which the chips scroll. */
  bleed?: number;
}

/** A single choice in one horizontally scrolling row. */
export function ChipRow<Value extends string>({
  label,
  bleed = 0,
  ...choiceProps
}: ChipRowProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, {marginHorizontal: -bleed}]}
      contentContainerStyle={{gap: spacing.sm, paddingHorizontal: bleed}}>
      <ChoiceChips {...choiceProps} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexGrow: 0, flexShrink: 0},
  chip: {
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    maxWidth: 280,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
