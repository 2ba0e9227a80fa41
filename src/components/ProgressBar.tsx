import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {type ColorName, radii} from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A value outside that range is clamped. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: ProgressBarProps) {
  const {colors} = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.border}]}>
      <View style={{width: `${percent}%`, backgroundColor: colors[color]}} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
