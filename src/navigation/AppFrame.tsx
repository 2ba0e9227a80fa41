import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '../components/layout';
import {ToastHost} from '../components/overlays/toasts';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useTheme} from '../theme/ThemeProvider';

/** Keeps every screen clear of the system bars and the keyboard. */
export function AppFrame({children}: PropsWithChildren) {
  const styles = useStyles();
  const {scheme} = useTheme();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    // Padding is needed on Android too, where edge-to-edge windows do not resize.
    // The offset cancels the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.frame}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <Column
        fill
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}>
        {children}
      </Column>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.background},
}));
