/**
 * On iOS, a Modal that unmounts below another view controller dismisses that controller
 * instead of itself, and then blocks every touch until the app is restarted
 * (https://github.com/react/react-native/issues/54856). So stacked layers share one
 * Modal, which stays mounted below a system picker.
 */
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import {Column} from '../layout';
import {useDialogOutlet} from './dialogs';
import {useIsSystemPickerOpen} from './systemPickers';

/** The close handler of each layer in one Modal, topmost last. */
type CloseStack = (() => void)[];

/** What encloses a layer: nothing, another layer's children, or a Modal's dialog outlet. */
const ParentContext = createContext<null | 'content' | CloseStack>(null);

/**
 * While false, the layers below it are hidden, so that none covers the lock screen.
 * Their children unmount, so state that must survive belongs in the layer's parent.
 */
export const ModalVisibilityContext = createContext(true);

interface LayerProps extends PropsWithChildren {
  onClose(): void;
}

/** Covers the window with `children`. Android's back button closes the topmost layer. */
export function ModalLayer({label, ...props}: LayerProps & {label: string}) {
  const parent = useContext(ParentContext);
  if (parent === 'content') {
    throw new Error(
      `The layer "${label}" is a child of another layer. Open it with useDialog.`,
    );
  }
  return parent ? (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}>
      <LayerContent closeStack={parent} {...props} />
    </View>
  ) : (
    <BaseLayer label={label} {...props} />
  );
}

function BaseLayer({label, ...props}: LayerProps & {label: string}) {
  const [closeStack] = useState<CloseStack>([]);
  const isVisible = useContext(ModalVisibilityContext);
  const isSystemPickerOpen = useIsSystemPickerOpen();
  if (!isVisible && !isSystemPickerOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => closeStack.at(-1)?.()}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {isVisible && <LayerContent closeStack={closeStack} {...props} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

function LayerContent({
  closeStack,
  onClose,
  children,
}: LayerProps & {closeStack: CloseStack}) {
  const dialog = useDialogOutlet();
  const closeLayer = useLatestCallback(onClose);
  useEffect(() => {
    closeStack.push(closeLayer);
    return () => {
      closeStack.splice(closeStack.indexOf(closeLayer), 1);
    };
  }, [closeStack, closeLayer]);

  return (
    <>
      <Column
        fill
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        aria-hidden={dialog !== null}
        onAccessibilityEscape={() => onClose()}>
        <ParentContext value="content">{children}</ParentContext>
      </Column>
      <ParentContext value={closeStack}>{dialog}</ParentContext>
    </>
  );
}
