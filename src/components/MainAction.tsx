import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useIsMedium} from '../hooks/useIsWide';
import {Column} from './layout';

/** Lets a button span a phone's screen, and keeps it from stretching across a tablet's. */
export function MainAction({children}: PropsWithChildren) {
  return <Column style={useIsMedium() && styles.corner}>{children}</Column>;
}

const styles = StyleSheet.create({
  corner: {alignSelf: 'flex-end', minWidth: 280},
});
