import {useState} from 'react';
import {getFirstName} from '../../domain/text';
import {
  selectActiveManagers,
  selectBiometricsManager,
} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useHasBiometrics} from '../../hooks/useHasBiometrics';
import {useRuntime} from '../../hooks/useRuntime';
import {Button} from '../Button';
import {ChipRow} from '../Chips';
import {IconTile} from '../IconTile';
import {Sheet} from '../overlays/Sheet';
import {PinEntry} from './PinEntry';

interface ManagerOverrideSheetProps {
  actionDescription: string;
  /** Receives the approving manager's id, or nothing if the override is cancelled. */
  onClose(managerId?: string): void;
}

export function ManagerOverrideSheet({
  actionDescription,
  onClose,
}: ManagerOverrideSheetProps) {
  const {biometrics} = useRuntime().platform;
  const managers = useAppSelector(selectActiveManagers);
  const biometricsManager = useAppSelector(selectBiometricsManager);
  const hasBiometrics = useHasBiometrics();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [hasBiometricsFailed, setHasBiometricsFailed] = useState(false);
  const manager = managers.find(({id}) => id === selectedId) ?? managers[0];
  const prompt = `Enter ${getFirstName(manager.displayName)}’s PIN`;

  async function approveWithBiometrics(managerId: string): Promise<void> {
    if (await biometrics.confirmIdentity(actionDescription)) {
      onClose(managerId);
    } else {
      setHasBiometricsFailed(true);
    }
  }

  return (
    <Sheet
      title="Manager approval"
      subtitle={actionDescription}
      leading={<IconTile icon="shield-checkmark" />}
      width="narrow"
      onClose={() => onClose()}
      footer={
        hasBiometrics &&
        biometricsManager && (
          <Button
            variant="tinted"
            icon="finger-print"
            label={`Use ${getFirstName(biometricsManager.displayName)}’s fingerprint or face`}
            onPress={() => approveWithBiometrics(biometricsManager.id)}
          />
        )
      }>
      {managers.length > 1 && (
        <ChipRow
          label="Manager"
          choices={managers.map(({id, displayName}) => ({
            value: id,
            label: displayName,
          }))}
          value={manager.id}
          onChange={setSelectedId}
        />
      )}
      <PinEntry
        key={manager.id}
        staffId={manager.id}
        prompt={hasBiometricsFailed ? `Not confirmed. ${prompt}.` : prompt}
        onVerified={() => onClose(manager.id)}
      />
    </Sheet>
  );
}
