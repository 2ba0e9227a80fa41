import {Linking} from 'react-native';
import {Button} from '../../../../components/Button';
import type {Choice} from '../../../../components/choices';
import {Field} from '../../../../components/form/Field';
import {Row} from '../../../../components/layout';
import {selectIsOffline} from '../../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useRunAction} from '../../../../hooks/useAsyncAction';
import type {PhotoSource} from '../../../../platform/types';
import type {PhotoUpload} from './usePhotoUpload';

const SOURCE_CHOICES: Choice<PhotoSource>[] = [
  {value: 'camera', label: 'Take photo', icon: 'camera-outline'},
  {value: 'library', label: 'Choose photo', icon: 'images-outline'},
];

export function PhotoButtons({
  activeSource,
  errorMessage,
  isPermissionDenied,
  uploadPhoto,
}: PhotoUpload) {
  const isOffline = useAppSelector(selectIsOffline);
  const runAction = useRunAction('Could not open the settings');
  return (
    <>
      <Field
        error={errorMessage}
        hint={
          isOffline ? 'You can add a photo once you’re back online.' : undefined
        }>
        <Row gap="sm" align="stretch">
          {SOURCE_CHOICES.map(({value, label, icon}) => (
            <Button
              key={value}
              fill
              variant="secondary"
              icon={icon}
              label={label}
              busy={activeSource === value}
              disabled={isOffline || activeSource !== null}
              onPress={() => uploadPhoto(value)}
            />
          ))}
        </Row>
      </Field>
      {isPermissionDenied && (
        <Button
          variant="tinted"
          label="Open settings"
          onPress={() => runAction(() => Linking.openSettings())}
        />
      )}
    </>
  );
}
