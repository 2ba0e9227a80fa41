import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../../../components/Button';
import {Field, useFieldStyles} from '../../../../../components/form/Field';
import {Icon} from '../../../../../components/Icon';
import {Picture} from '../../../../../components/illustrations/ItemPicture';
import {Row} from '../../../../../components/layout';
import {useDialog} from '../../../../../components/overlays/dialogs';
import {Text} from '../../../../../components/Text';
import {Touchable} from '../../../../../components/Touchable';
import {ILLUSTRATION_LABELS} from '../../../../../domain/menu/illustrations';
import type {IllustrationName} from '../../../../../domain/types';
import {IllustrationSheet} from '../IllustrationSheet';
import {PhotoButtons} from '../PhotoButtons';
import type {PhotoUpload} from '../usePhotoUpload';
import {useSuggestedIllustration} from '../useSuggestedIllustration';
import type {ItemSectionProps} from './ItemSectionProps';

export function PictureSection({
  control,
  isNew,
  upload,
}: ItemSectionProps & {isNew: boolean; upload: PhotoUpload}) {
  const fieldStyles = useFieldStyles();
  const showDialog = useDialog();
  const {field: illustration} = useController({control, name: 'illustration'});
  const {field: photoKey} = useController({control, name: 'photoKey'});
  useSuggestedIllustration(control, isNew);
  const label = photoKey.value
    ? 'Your photo'
    : ILLUSTRATION_LABELS[illustration.value];

  async function pickIllustration(): Promise<void> {
    const name = await showDialog<IllustrationName>(close => (
      <IllustrationSheet selectedName={illustration.value} onClose={close} />
    ));
    if (name) {
      illustration.onChange(name);
      illustration.onBlur();
      photoKey.onChange(null);
    }
  }

  return (
    <Field label="Picture">
      <Row gap="sm">
        <Touchable
          label={`Picture: ${label}`}
          onPress={pickIllustration}
          style={[fieldStyles.box, styles.picker]}>
          <Picture
            illustration={illustration.value}
            photoKey={photoKey.value}
            size={44}
          />
          <Text fill>{label}</Text>
          <Icon name="chevron-down" color="textMuted" />
        </Touchable>
        {photoKey.value ? (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            onPress={() => photoKey.onChange(null)}
          />
        ) : null}
      </Row>
      <PhotoButtons {...upload} />
    </Field>
  );
}

const styles = StyleSheet.create({picker: {flex: 1}});
