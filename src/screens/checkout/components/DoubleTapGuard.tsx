import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column} from '../../../components/layout';
import {useHasElapsed} from '../../../hooks/useHasElapsed';

// Android's double-tap timeout.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers `children` just after mounting, so the second half of a double tap reaches no control. */
export function DoubleTapGuard({children}: PropsWithChildren) {
  const isBlocking = !useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return (
    <Column fill>
      {children}
      {isBlocking && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}
