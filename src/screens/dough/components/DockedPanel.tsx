import type {PropsWithChildren} from 'react';
import {IconButton} from '../../../components/Button';
import {Column} from '../../../components/layout';
import type {SheetProps} from '../../../components/overlays/Sheet';
import {Screen} from '../../../components/Screen';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {sizes} from '../../../theme/tokens';

type DockedPanelProps = Pick<
  SheetProps,
  'title' | 'subtitle' | 'footer' | 'onClose'
>;

/** Shows a sheet's content beside the screen, in the tablet layout. */
export function DockedPanel({
  onClose,
  ...screenProps
}: PropsWithChildren<DockedPanelProps>) {
  const styles = useStyles();
  return (
    <Column style={styles.panel}>
      <Screen
        scroll
        actions={<IconButton icon="close" label="Close" onPress={onClose} />}
        {...screenProps}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: sizes.cartWidth,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
