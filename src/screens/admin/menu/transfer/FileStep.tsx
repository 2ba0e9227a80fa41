import {Button} from '../../../../components/Button';
import {IconTile} from '../../../../components/IconTile';
import {ListGroup, ListRow} from '../../../../components/ListRow';
import {Notice} from '../../../../components/Notice';
import {Text} from '../../../../components/Text';
import {type PickedFile, useMenuFilePicker} from './useMenuFilePicker';

const SOURCES = [
  {
    icon: 'card-outline',
    title: 'From Square',
    detail: 'Export your item library as CSV.',
  },
  {
    icon: 'storefront-outline',
    title: 'From Loyverse',
    detail: 'Export the item list in Back Office.',
  },
  {
    icon: 'grid-outline',
    title: 'From a spreadsheet',
    detail: 'A Poppyseed export, or any list with names and prices.',
  },
] as const;

export function FileStep({onPicked}: {onPicked(file: PickedFile): void}) {
  const {isReading, errorMessage, pickFile} = useMenuFilePicker(onPicked);
  return (
    <>
      {errorMessage ? (
        <Notice
          tone="danger"
          title="This file can’t be imported"
          message={errorMessage}
        />
      ) : (
        <ListGroup>
          {SOURCES.map(({icon, title, detail}) => (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} size={40} />}
              title={title}
              detail={detail}
              disabled={isReading}
              onPress={pickFile}
            />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        A CSV file of up to 5,000 rows and 5 MB. You’ll see every change before
        it’s saved.
      </Text>
      <Button
        size="large"
        icon="document-text-outline"
        label={errorMessage ? 'Choose another file' : 'Choose a file'}
        busy={isReading}
        onPress={pickFile}
      />
    </>
  );
}
