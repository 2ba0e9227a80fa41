import {Button, IconButton} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {ListRow} from '../../../components/ListRow';
import {startBake} from '../../../domain/production/bake';
import {formatDoughName} from '../../../domain/production/dough';
import {joinDetails} from '../../../domain/text';
import type {BakeBatch} from '../../../domain/types';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useBakeBatch} from '../useBakeBatch';

export function PlannedBatchRow({bake}: {bake: BakeBatch}) {
  const {name, dough, updateBake, requestCancel} = useBakeBatch(bake);
  const isFromEarlierDay = bake.businessDate < useBusinessDate();
  const isDoughDiscarded = dough?.state === 'discarded';
  return (
    <ListRow
      title={name}
      detail={
        isDoughDiscarded
          ? `${formatDoughName(dough)} was discarded. Cancel this batch and start another.`
          : joinDetails(
              dough && formatDoughName(dough),
              isFromEarlierDay && 'Planned before today',
            )
      }
      trailing={
        <Row gap="none">
          <IconButton
            variant="plain"
            icon="close"
            label={`Cancel ${name}`}
            onPress={requestCancel}
          />
          {!isDoughDiscarded && (
            <Button
              variant="tinted"
              label="Start"
              accessibilityLabel={`Start ${name}`}
              onPress={() => updateBake(startBake)}
            />
          )}
        </Row>
      }
    />
  );
}
