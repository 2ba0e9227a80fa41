import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {memo} from 'react';
import {useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(({name, size = 20, color = 'text'}: IconProps) => {
  const {colors} = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
