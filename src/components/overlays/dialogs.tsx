import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';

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

/**
 * A place where a dialog can mount. Each Sheet has one, because iOS presents a
 * second native modal only from inside the first.
 */
export function DialogOutlet() {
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

/** Calls `onMount` after the commit that unmounts the dialog and its outlet. */
function ClosedDialog({onMount}: {onMount(): void}) {
  useEffect(onMount, [onMount]);
  return null;
}

/** Returns a function that shows a dialog above everything else and resolves with its result. */
export function useDialog() {
  const outletStack = useContext(OutletStackContext);
  return useCallback(
    <Result,>(renderDialog: DialogRenderer<Result>) =>
      new Promise<Result | undefined>(resolve => {
        const setDialog = outletStack[outletStack.length - 1];
        setDialog(
          renderDialog(result =>
            setDialog(<ClosedDialog onMount={() => resolve(result)} />),
          ),
        );
      }),
    [outletStack],
  );
}
