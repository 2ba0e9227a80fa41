import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {formatWithMask, type Mask} from 'react-native-mask-input';
import {useReportActivity} from '../../hooks/useReportActivity';
import {useTheme} from '../../theme/ThemeProvider';
import {Icon, type IconName} from '../Icon';
import {MAX_FONT_SCALE, Text} from '../Text';
import {Field, type FieldProps, useFieldStyles} from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where an icon and a placeholder explain the field. */
  hideLabel?: boolean;
  /** Marks a field whose error its row shows. */
  isInvalid?: boolean;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  mask?: Mask;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  prefix,
  suffix,
  trailing,
  mask,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const reportActivity = useReportActivity();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
          !!trailing && styles.boxWithButton,
        ]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {prefix ? <Text color="textMuted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType="done"
          {...inputProps}
          onChangeText={text => {
            reportActivity();
            onChangeText?.(mask ? formatWithMask({text, mask}).masked : text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, {color: colors.text}]}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithButton: {paddingRight: 2},
  // The box shows the focus, so the input needs no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: 16,
    fontWeight: '500',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
