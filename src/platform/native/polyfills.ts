/** The globals that libraries need and Hermes lacks. Import this before any other module. */
import 'react-native-get-random-values';
import structuredClonePolyfill from '@ungap/structured-clone';

// The receipt encoder calls structuredClone.
(globalThis as {structuredClone?: unknown}).structuredClone ??=
  structuredClonePolyfill;
