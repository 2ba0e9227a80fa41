import {Badge} from '../../../../components/Badge';
import {IconTile} from '../../../../components/IconTile';
import {describeGroupRule} from '../../../../domain/menu/modifiers';
import {summarizeNames} from '../../../../domain/names';
import {selectModifierGroups} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {RecordList} from '../components/RecordList';
import {GroupSheet} from './GroupSheet';

export function GroupsTab() {
  const groups = useAppSelector(selectModifierGroups);
  return (
    <RecordList
      type="modifierGroup"
      records={groups}
      listName="modifier groups"
      addLabel="Add modifier group"
      emptyState={{
        picture: <IconTile icon="options-outline" size={72} />,
        title: 'No modifiers yet',
        message:
          'A group is a choice such as size or spread. Set it up once and use it on many items.',
      }}
      getRowProps={group => ({
        detail: summarizeNames(group.options),
        trailing:
          group.itemIds.length === 0 ? (
            <Badge tone="warning" label="On no items" />
          ) : (
            <Badge
              label={describeGroupRule(group)}
              tone={group.minSelect > 0 ? 'primary' : 'neutral'}
            />
          ),
      })}
      renderEditor={(group, close) => (
        <GroupSheet group={group} onClose={close} />
      )}
    />
  );
}
