/**
 * A JSX import source that gives the preview a device's font scaling, which react-native-web
 * lacks. The CSS variable `--font-scale` stands in for the system setting.
 */
import type {ElementType, Key} from 'react';
import {StyleSheet, Text, TextInput, type TextProps} from 'react-native';
import * as runtime from 'react/jsx-runtime';

function addFontScaling(type: ElementType, props: TextProps): object {
  if (type !== Text && type !== TextInput) {
    return props;
  }
  const maxScale =
    props.allowFontScaling === false
      ? 1
      : props.maxFontSizeMultiplier || Infinity;
  const scaleLength = (lengthPx?: number) =>
    lengthPx &&
    `calc(${lengthPx}px * min(var(--font-scale, 1), ${maxScale}) * var(--fit-scale, 1))`;
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style ?? {});
  return {
    ...props,
    dataSet: {adjustsFontSize: props.adjustsFontSizeToFit},
    style: [
      props.style,
      {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)},
    ],
  };
}

export const {Fragment} = runtime;

export function jsx(type: ElementType, props: object, key?: Key) {
  return runtime.jsx(type, addFontScaling(type, props), key);
}

export function jsxs(type: ElementType, props: object, key?: Key) {
  return runtime.jsxs(type, addFontScaling(type, props), key);
}
