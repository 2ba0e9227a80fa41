import {SwitchRow} from '../../../components/form/SwitchRow';
import {IconTile} from '../../../components/IconTile';
import {useDialog} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import {PinEntry} from '../../../components/staff/PinEntry';
import {Text} from '../../../components/Text';
import {biometricsManagerChanged} from '../../../features/preferences/slice';
import {
  selectBiometricsManager,
  selectCurrentStaff,
} from '../../../features/staff/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useHasBiometrics} from '../../../hooks/useHasBiometrics';

export function BiometricsRow() {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const hasBiometrics = useHasBiometrics();
  const currentManager = useAppSelector(selectCurrentStaff);
  const biometricsManager = useAppSelector(selectBiometricsManager);
  const disabledDetail = hasBiometrics
    ? 'Approve overrides without your PIN'
    : 'Set one up in this device’s settings first';

  async function enableBiometrics(): Promise<void> {
    const isVerified = await showDialog<boolean>(close => (
      <Sheet
        title="Confirm with your PIN"
        width="narrow"
        onClose={() => close()}>
        <Text color="textMuted">
          Every fingerprint or face set up on this device will approve in your
          name.
        </Text>
        <PinEntry staffId={currentManager.id} onVerified={() => close(true)} />
      </Sheet>
    ));
    if (isVerified) {
      dispatch(biometricsManagerChanged(currentManager.id));
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon="finger-print" size={40} />}
      label="Fingerprint or face"
      detail={
        biometricsManager
          ? `Approves as ${biometricsManager.displayName}`
          : disabledDetail
      }
      value={biometricsManager !== undefined}
      disabled={!hasBiometrics && !biometricsManager}
      onChange={isEnabled =>
        isEnabled
          ? enableBiometrics()
          : dispatch(biometricsManagerChanged(null))
      }
    />
  );
}
