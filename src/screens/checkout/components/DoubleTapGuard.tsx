import {type PropsWithChildren, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column} from '../../../components/layout';

// Android's double-tap timeout.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers `children` just after mounting, so the second half of a double tap reaches no control. */
export function DoubleTapGuard({children}: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column fill>
      {children}
      {isBlocking && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}
