import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Keyboard} from 'react-native';
import {createId} from '../../domain/ids';
import {ErrorBoundary} from '../ErrorBoundary';
import {showToast} from './toasts';

/** Renders a dialog that calls `close` with its result, or with nothing if it is cancelled. */
type DialogRenderer<Result> = (close: (result?: Result) => void) => ReactNode;
type Outlet = (dialog: ReactNode) => void;

const OutletStackContext = createContext<Outlet[]>([]);

export function DialogProvider({children}: PropsWithChildren) {
  const [outletStack] = useState<Outlet[]>([]);
  return (
    <OutletStackContext value={outletStack}>
      <DialogOutlet />
      {children}
    </OutletStackContext>
  );
}

function DialogOutlet() {
  return useDialogOutlet();
}

/** Returns the dialog that the caller must render. A new dialog goes to the outlet that mounted last. */
export function useDialogOutlet(): ReactNode {
  const outletStack = useContext(OutletStackContext);
  const [dialog, setDialog] = useState<ReactNode>(null);
  useEffect(() => {
    outletStack.push(setDialog);
    return () => {
      outletStack.splice(outletStack.indexOf(setDialog), 1);
    };
  }, [outletStack]);
  return dialog;
}

function UnmountObserver({
  onUnmount,
  children,
}: PropsWithChildren<{onUnmount(): void}>) {
  useEffect(() => onUnmount, [onUnmount]);
  return children;
}

function closeCrashedDialog(setDialog: Outlet): void {
  setDialog(null);
  showToast({
    tone: 'danger',
    title: 'Something went wrong there',
    message: 'Everything you saved is safe. Try again.',
  });
}

/**
 * Returns a function that shows a dialog above everything else and resolves with its result
 * once it has unmounted. A dialog that unmounts without `close`, as on lock, counts as cancelled.
 */
export function useDialog() {
  const outletStack = useContext(OutletStackContext);
  return useCallback(
    <Result,>(renderDialog: DialogRenderer<Result>) =>
      new Promise<Result | undefined>(resolve => {
        // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
        Keyboard.dismiss();
        const setDialog = outletStack[outletStack.length - 1];
        let dialogResult: Result | undefined;
        setDialog(
          <UnmountObserver
            key={createId()}
            onUnmount={() => resolve(dialogResult)}>
            <ErrorBoundary onError={() => closeCrashedDialog(setDialog)}>
              {renderDialog(result => {
                dialogResult = result;
                setDialog(null);
              })}
            </ErrorBoundary>
          </UnmountObserver>,
        );
      }),
    [outletStack],
  );
}
