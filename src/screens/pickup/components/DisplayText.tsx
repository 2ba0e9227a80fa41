import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {useDisplayScale} from '../useDisplayScale';

const MIN_FONT_SIZE = 12;

interface DisplayTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  /** The font size at a display scale of 1. */
  size: number;
}

export function DisplayText({size, ...props}: DisplayTextProps) {
  const fontSize = Math.max(MIN_FONT_SIZE, size * useDisplayScale());
  return (
    <Text
      variant="title"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, {fontSize}]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({text: {maxWidth: '100%'}});
