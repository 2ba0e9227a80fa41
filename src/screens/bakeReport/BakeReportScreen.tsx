import {Screen} from '../../components/Screen';
import {ServerDataView} from '../../components/ServerDataView';
import {useServerData} from '../../hooks/useServerData';
import {useAppNavigation} from '../../navigation/routes';
import {fetchBakeReport} from '../../services/forecastsApi';
import {BakeReport} from './components/BakeReport';

export function BakeReportScreen() {
  const navigation = useAppNavigation();
  const report = useServerData(fetchBakeReport);
  return (
    <Screen
      title="Bake report"
      subtitle="Forecast, waste and sell-outs"
      onBack={navigation.goBack}>
      <ServerDataView state={report} subject="the bake report">
        {({results}) => <BakeReport results={results} />}
      </ServerDataView>
    </Screen>
  );
}
