import {useState} from 'react';
import {View} from 'react-native';
import {
  getRemainingLockoutMs,
  MAX_PIN_ATTEMPTS,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from '../../domain/pin';
import {formatCount} from '../../domain/text';
import {SECOND_MS} from '../../domain/time';
import {selectPinFailures} from '../../features/staff/selectors';
import {checkPin} from '../../features/staff/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radii} from '../../theme/tokens';
import {Keypad} from '../Keypad';
import {Column, Row} from '../layout';
import {Text} from '../Text';
import {ForgotPinButton} from './ForgotPinButton';

const LOCKOUT_MESSAGE = 'Too many wrong tries.';

interface PinEntryProps {
  staffId: string;
  prompt?: string;
  onVerified(): void;
}

function describeProblem(
  lockoutSeconds: number,
  failureCount: number,
): string | null {
  if (lockoutSeconds > 0) {
    return `${LOCKOUT_MESSAGE} Try again in ${lockoutSeconds} s.`;
  }
  if (failureCount > 0) {
    return `Wrong PIN. ${formatCount(MAX_PIN_ATTEMPTS - failureCount, 'try', 'tries')} left.`;
  }
  return null;
}

export function PinEntry({
  staffId,
  prompt = 'Enter your PIN',
  onVerified,
}: PinEntryProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [pin, setPin] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const failures = useAppSelector(state => selectPinFailures(state, staffId));
  const lockoutSeconds = useClockValue(now =>
    Math.ceil(getRemainingLockoutMs(failures, now) / SECOND_MS),
  );
  const problem = describeProblem(
    lockoutSeconds,
    hasFailed ? failures.count : 0,
  );
  // The countdown would be read every second.
  useIosAnnouncement(lockoutSeconds > 0 ? LOCKOUT_MESSAGE : problem);

  async function submitPin(): Promise<void> {
    setPin('');
    if (await dispatch(checkPin(staffId, pin))) {
      onVerified();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <Column gap="lg">
      <Row
        accessible
        role="img"
        aria-label={`${formatCount(pin.length, 'digit')} entered`}
        justify="center"
        gap="lg">
        {Array.from(
          {length: Math.max(MIN_PIN_LENGTH, pin.length)},
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < pin.length && styles.filledDot]}
            />
          ),
        )}
      </Row>
      <Text
        aria-live="polite"
        align="center"
        color={problem ? 'dangerText' : 'textMuted'}>
        {problem ?? prompt}
      </Text>
      <View style={styles.keypad}>
        <Keypad
          disabled={lockoutSeconds > 0}
          onDigits={digits =>
            setPin(current => (current + digits).slice(0, MAX_PIN_LENGTH))
          }
          onDelete={() => setPin(current => current.slice(0, -1))}
          enterKey={{disabled: pin.length < MIN_PIN_LENGTH, onPress: submitPin}}
        />
      </View>
      <ForgotPinButton staffId={staffId} onPress={() => setPin('')} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  filledDot: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryText,
  },
  keypad: {height: 280},
}));
