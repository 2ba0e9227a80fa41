import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../hooks/useIsWide';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MOTION_DURATION_MS, radii, spacing} from '../../theme/tokens';
import {IconButton} from '../Button';
import {ErrorBoundary} from '../ErrorBoundary';
import {Column, ScrollColumn} from '../layout';
import {RecoveryView} from '../RecoveryView';
import {Header, type HeaderProps} from '../Screen';
import {ModalLayer} from './ModalLayer';
import {ToastHost} from './toasts';

const DIALOG_WIDTHS = {narrow: 420, regular: 560, wide: 720};
/** A bottom sheet spans any window up to this width. */
const MAX_PHONE_WIDTH = 480;

export interface SheetProps extends Omit<HeaderProps, 'actions'> {
  onClose(): void;
  /** Stays at the bottom, below the body. */
  footer?: ReactNode;
  /** The dialog's width in the tablet layout. */
  width?: keyof typeof DIALOG_WIDTHS;
  /** Gives the sheet its full height and does not scroll the body, which holds its own list. */
  holdsList?: boolean;
}

/** A bottom sheet on a phone and a centered dialog on a tablet. It is open while mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={props.title} onClose={props.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.scrim,
          isWide && styles.centeredScrim,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => props.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
      <ToastHost />
    </ModalLayer>
  );
}

function SheetPanel({
  onClose,
  footer,
  width = 'regular',
  holdsList,
  children,
  ...headerProps
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle();
  const padding = isWide ? spacing.xl : spacing.lg;
  const sidePadding = {paddingHorizontal: padding};
  const frameStyle = isWide
    ? [
        styles.dialog,
        {
          maxWidth: DIALOG_WIDTHS[width],
          marginBottom: insets.bottom + spacing.xl,
        },
      ]
    : {
        maxWidth: Math.max(DIALOG_WIDTHS[width], MAX_PHONE_WIDTH),
        paddingBottom: insets.bottom + padding,
      };

  return (
    <Animated.View
      style={[
        styles.panel,
        {marginTop: insets.top + spacing.xl},
        frameStyle,
        holdsList && styles.fullHeight,
        entranceStyle,
      ]}>
      <Column style={sidePadding}>
        <Header
          {...headerProps}
          actions={<IconButton icon="close" label="Close" onPress={onClose} />}
        />
      </Column>
      <ErrorBoundary renderFallback={props => <RecoveryView {...props} />}>
        {holdsList ? (
          <Column fill gap="md" style={sidePadding}>
            {children}
          </Column>
        ) : (
          <ScrollColumn contentContainerStyle={sidePadding}>
            {children}
          </ScrollColumn>
        )}
        {footer ? (
          <Column gap="sm" style={sidePadding}>
            {footer}
          </Column>
        ) : null}
      </ErrorBoundary>
    </Animated.View>
  );
}

/** Slides the panel in. Reanimated skips the motion if the system asks for reduced motion. */
function useEntranceStyle() {
  const offset = useSharedValue(spacing.xl);
  useEffect(() => {
    offset.value = withTiming(0, {duration: MOTION_DURATION_MS});
  }, [offset]);
  return useAnimatedStyle(() => ({transform: [{translateY: offset.value}]}));
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centeredScrim: {justifyContent: 'center'},
  panel: {
    flexShrink: 1,
    gap: spacing.lg,
    width: '100%',
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {paddingBottom: spacing.xl, borderRadius: radii.sheet},
  fullHeight: {flexGrow: 1, flexBasis: 0},
}));
