/** The sizes and schemes to capture. `SIZES` and `SCHEMES` narrow them. */
import type {ViewportSize} from '@playwright/test';

// The smallest comes first: scenes are reached and audited at that size.
const SIZES_BY_LAYOUT: Record<string, string[]> = {
  phone: ['360x640', '390x844', '820x1180'],
  tablet: ['1280x800'],
};

const SETTINGS_BY_SCHEME = {
  light: {colorScheme: 'light', fontScale: 1},
  largeText: {colorScheme: 'light', fontScale: 1.3},
  dark: {colorScheme: 'dark', fontScale: 1},
} as const;

function readFilter<Value extends string>(
  variableName: string,
  values: Value[],
): Value[] {
  const requested = process.env[variableName]?.split(/[\s,]+/) ?? values;
  if (!requested.every(value => values.includes(value as Value))) {
    throw new Error(
      `${variableName} must list values of ${values.join(', ')}, not "${process.env[variableName]}".`,
    );
  }
  return values.filter(value => requested.includes(value));
}

const SIZES = readFilter('SIZES', Object.values(SIZES_BY_LAYOUT).flat());

export const SCHEMES = readFilter('SCHEMES', [
  'light',
  'largeText',
  'dark',
]).map(name => ({name, ...SETTINGS_BY_SCHEME[name]}));

export function listViewports(layout: string): ViewportSize[] {
  return SIZES_BY_LAYOUT[layout]
    .filter(size => SIZES.includes(size))
    .map(size => size.split('x').map(Number))
    .map(([width, height]) => ({width, height}));
}

export function listLayouts(): string[] {
  return Object.keys(SIZES_BY_LAYOUT).filter(
    layout => listViewports(layout).length > 0,
  );
}
