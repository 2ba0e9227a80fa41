import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, sizes} from '../theme/tokens';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigits(digits: string): void;
  onDelete(): void;
  /** Adds an Enter key in place of the corner key. */
  enterKey?: {disabled: boolean; onPress(): void};
  /** What the key left of 0 types. By default, 00. */
  cornerKey?: '00' | '.';
  disabled?: boolean;
}

interface DigitKeyProps extends Pick<KeypadProps, 'onDigits' | 'disabled'> {
  digits: string;
}

const DigitKey = memo(({digits, disabled, onDigits}: DigitKeyProps) => {
  const styles = useStyles();
  return (
    <Touchable
      label={digits === '.' ? 'Decimal point' : digits}
      disabled={disabled}
      onPress={() => onDigits(digits)}
      style={styles.key}>
      <Text variant="title" style={styles.digit}>
        {digits}
      </Text>
    </Touchable>
  );
});

const KeyGrid = memo(
  ({onDigits, onDelete, enterKey, cornerKey = '00', disabled}: KeypadProps) => {
    const styles = useStyles();

    const renderDigitKey = (digits: string) => (
      <DigitKey
        key={digits}
        digits={digits}
        disabled={disabled}
        onDigits={onDigits}
      />
    );
    const deleteKey = (
      <Touchable
        label="Delete digit"
        disabled={disabled}
        onPress={onDelete}
        style={styles.key}>
        <Icon name="backspace-outline" size={26} />
      </Touchable>
    );

    return (
      <Column gap="sm" style={styles.grow}>
        {DIGIT_ROWS.map(row => (
          <Row key={row[0]} gap="sm" align="stretch" style={styles.grow}>
            {row.map(renderDigitKey)}
          </Row>
        ))}
        <Row gap="sm" align="stretch" style={styles.grow}>
          {enterKey ? deleteKey : renderDigitKey(cornerKey)}
          {renderDigitKey('0')}
          {enterKey ? (
            <Touchable
              label="Enter"
              disabled={disabled || enterKey.disabled}
              onPress={enterKey.onPress}
              style={[styles.key, styles.enterKey]}>
              <Icon name="arrow-forward" size={26} color="onPrimary" />
            </Touchable>
          ) : (
            deleteKey
          )}
        </Row>
      </Column>
    );
  },
);

/** A numeric keypad that grows to fill its parent's spare height. */
export function Keypad(props: KeypadProps) {
  const onDigits = useLatestCallback(props.onDigits);
  const onDelete = useLatestCallback(props.onDelete);
  return <KeyGrid {...props} onDigits={onDigits} onDelete={onDelete} />;
}

interface IntegerKeypadProps {
  value: number;
  max: number;
  onChange(value: number): void;
}

/** Edits an integer, such as cents, from its last digit. A key that would exceed `max` is ignored. */
export function IntegerKeypad({value, max, onChange}: IntegerKeypadProps) {
  function appendDigits(digits: string): void {
    const nextValue = Number(`${value}${digits}`);
    if (nextValue <= max) {
      onChange(nextValue);
    }
  }
  return (
    <Keypad
      onDigits={appendDigits}
      onDelete={() => onChange(Math.floor(value / 10))}
    />
  );
}

interface DecimalKeypadProps {
  /** The number as typed so far, such as "0", "12." or "12.5". */
  text: string;
  /** A key whose result does not match is ignored. */
  pattern: RegExp;
  onChange(text: string): void;
}

export function DecimalKeypad({text, pattern, onChange}: DecimalKeypadProps) {
  function appendKey(key: string): void {
    const nextText = `${text}${key}`.replace(/^0(?=\d)/, '');
    if (pattern.test(nextText)) {
      onChange(nextText);
    }
  }
  return (
    <Keypad
      cornerKey="."
      onDigits={appendKey}
      onDelete={() => onChange(text.slice(0, -1) || '0')}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  grow: {flexGrow: 1},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  enterKey: {backgroundColor: colors.primary},
  digit: {fontSize: 24, fontWeight: '700'},
}));
