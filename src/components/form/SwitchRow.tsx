import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {radii} from '../../theme/tokens';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** An on/off setting. The whole row is the touch target. */
export function SwitchRow({
  label,
  detail,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      leading={leading}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>
            {value && <Icon name="checkmark" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
