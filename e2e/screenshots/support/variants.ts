/** The sizes and color schemes to capture. `SIZES` and `SCHEMES` narrow them. */
import type {ViewportSize} from '@playwright/test';

// The smallest comes first: scenes are reached and audited at that size.
const SIZES_BY_LAYOUT: Record<string, string[]> = {
  phone: ['360x640', '390x844', '820x1180'],
  tablet: ['1280x800'],
};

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

export const COLOR_SCHEMES = readFilter('SCHEMES', ['light', 'dark']);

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
