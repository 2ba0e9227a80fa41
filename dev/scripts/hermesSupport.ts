/** What a release bundle may use. Update it when React Native is upgraded. */

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date
  DebuggerInternal Error EvalError Float32Array Float64Array Function Infinity Int16Array
  Int32Array Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError
  ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError
  Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob
  btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis
  hasOwnProperty isFinite isNaN parseFloat parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob File FileReader FormData Headers RN$Bridgeless Request
  Response URL URLSearchParams WebSocket XMLHttpRequest __d __r cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global
  nativeFabricUIManager nativePerformanceNow navigator performance queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window`;

/** Set by src/platform/native/polyfills.ts. */
const POLYFILLED_GLOBALS = 'crypto structuredClone';

export const SUPPORTED_GLOBALS = new Set(
  [HERMES_GLOBALS, REACT_NATIVE_GLOBALS, POLYFILLED_GLOBALS].flatMap(names =>
    names.trim().split(/\s+/),
  ),
);

/** Members that are missing or unreliable on at least one platform. `*` stands for any object. */
export const UNSUPPORTED_MEMBERS = new Set([
  '*.formatToParts',
  '*.toSorted',
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'Promise.withResolvers',
  'crypto.randomUUID',
  'crypto.subtle',
]);

/** References that were read and cannot throw on a device, by package. */
export const REVIEWED_REFERENCES: Partial<Record<string, string[]>> = {
  // Only for printing a DOM image.
  '@point-of-sale/receipt-printer-encoder': ['document'],
  // The package defines it.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // Only in the fetch adapter. The app uses the XHR adapter.
  axios: ['ReadableStream'],
  // Only in a web worker.
  papaparse: ['FileReaderSync'],
  // Only in the canvas renderer.
  qrcode: ['document'],
  // Only for DOM inputs, or behind a test for the method.
  'react-hook-form': ['HTMLElement', 'HTMLFormElement', 'crypto.randomUUID'],
  // Only for a DOM host, and in the experimental VirtualView.
  'react-native': ['document', 'VirtualViewMode', 'VirtualViewRenderState'],
  // Only in tests and in the browser.
  'react-native-reanimated': ['jest', 'location'],
  // Behind a test for the method.
  uuid: ['crypto.randomUUID'],
};
