import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
      {...props}
    />
  );
}

export const touchStyles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});
