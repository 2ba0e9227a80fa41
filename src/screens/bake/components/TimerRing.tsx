import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../components/Text';
import type {BakeTimer} from '../../../domain/production/bake';
import {
  formatCountdown,
  getRemainingSeconds,
} from '../../../domain/production/countdown';
import {useClockValue} from '../../../hooks/useClockValue';
import {useTheme} from '../../../theme/ThemeProvider';
import type {ColorName} from '../../../theme/tokens';

const SIZE = 92;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const MAX_TITLE_LENGTH = '0:00'.length;

interface TimerRingProps {
  label: string;
  timer: BakeTimer;
  color: ColorName;
}

export function TimerRing({label, timer, color}: TimerRingProps) {
  const {colors} = useTheme();
  const remainingSeconds = useClockValue(now =>
    getRemainingSeconds(timer.endsAt, now),
  );
  const totalSeconds = getRemainingSeconds(timer.endsAt, timer.startedAt);
  const remainingFraction =
    remainingSeconds > 0 ? Math.min(1, remainingSeconds / totalSeconds) : 0;
  const countdown = formatCountdown(remainingSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${countdown}`}
      style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * remainingFraction}
        />
      </Svg>
      <Text
        tabular
        variant={countdown.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: STROKE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{rotate: '-90deg'}],
  },
});
