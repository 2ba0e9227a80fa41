import {useController} from 'react-hook-form';
import {Field, useFieldStyles} from '../../../../../components/form/Field';
import {Icon} from '../../../../../components/Icon';
import {Illustration} from '../../../../../components/illustrations/Illustration';
import {useDialog} from '../../../../../components/overlays/dialogs';
import {Text} from '../../../../../components/Text';
import {Touchable} from '../../../../../components/Touchable';
import type {IllustrationName} from '../../../../../domain/types';
import {ILLUSTRATION_LABELS, IllustrationSheet} from '../IllustrationSheet';
import type {ItemSectionProps} from './ItemSectionProps';

export function PictureSection({control}: ItemSectionProps) {
  const fieldStyles = useFieldStyles();
  const showDialog = useDialog();
  const {field} = useController({control, name: 'illustration'});
  const label = ILLUSTRATION_LABELS[field.value];

  async function pickIllustration(): Promise<void> {
    const name = await showDialog<IllustrationName>(close => (
      <IllustrationSheet selectedName={field.value} onClose={close} />
    ));
    if (name) {
      field.onChange(name);
    }
  }

  return (
    <Field label="Picture">
      <Touchable
        label={`Picture: ${label}`}
        onPress={pickIllustration}
        style={fieldStyles.box}>
        <Illustration name={field.value} size={44} />
        <Text fill>{label}</Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </Field>
  );
}
