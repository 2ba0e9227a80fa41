import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {Grid} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {selectRejectedEntries} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {RejectedChangeCard} from './components/RejectedChangeCard';

export function NeedsReviewScreen({navigation}: ScreenProps<'NeedsReview'>) {
  const isWide = useIsWide();
  const entries = useAppSelector(selectRejectedEntries);
  return (
    <Screen
      scroll={entries.length > 0}
      title="Needs review"
      subtitle="Changes that the server did not accept"
      onBack={navigation.goBack}>
      {entries.length > 0 ? (
        <Grid columnCount={isWide ? 2 : 1}>
          {entries.map(entry => (
            <RejectedChangeCard key={entry.change.id} entry={entry} />
          ))}
        </Grid>
      ) : (
        <EmptyState
          picture={<IconTile icon="checkmark-done" tone="success" size={88} />}
          title="Nothing needs review"
          message="If the server refuses a change, it waits here for a manager.">
          <Button size="large" label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
