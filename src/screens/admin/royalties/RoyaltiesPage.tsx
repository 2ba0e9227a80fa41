import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {ServerDataView} from '../../../components/ServerDataView';
import type {Schemas} from '../../../domain/types';
import {useServerData} from '../../../hooks/useServerData';
import {fetchRoyalties} from '../../../services/royaltiesApi';
import type {AdminPageProps} from '../AdminPageProps';
import {PageColumns} from '../PageColumns';
import {CurrentWeekCard} from './CurrentWeekCard';
import {StatementList} from './StatementList';

export function RoyaltiesPage({onBack}: AdminPageProps) {
  const royalties = useServerData(fetchRoyalties);
  return (
    <Screen
      scroll
      title="Royalties"
      subtitle="The chain’s weekly fees on your net sales"
      onBack={onBack}>
      <ServerDataView state={royalties} subject="your statements">
        {data => <RoyaltiesContent {...data} />}
      </ServerDataView>
    </Screen>
  );
}

function RoyaltiesContent({currentWeek, statements}: Schemas['Royalties']) {
  if (!currentWeek && statements.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="document-text-outline" size={72} />}
        title="No rates set yet"
        message="Once the chain sets your royalty and marketing rates, a statement arrives here every Monday."
      />
    );
  }
  return (
    <PageColumns>
      {currentWeek ? (
        <CurrentWeekCard charge={currentWeek} />
      ) : (
        <Notice
          tone="neutral"
          title="No rates for this week"
          message="Statements resume once the chain sets new rates."
        />
      )}
      <StatementList statements={statements} />
    </PageColumns>
  );
}
