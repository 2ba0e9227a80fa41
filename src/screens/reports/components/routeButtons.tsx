import {Button} from '../../../components/Button';
import {useAppNavigation} from '../../../navigation/routes';
import {useReportLayout} from '../useReportLayout';

export function BakeReportButton() {
  const navigation = useAppNavigation();
  const isSmall = useReportLayout() === 'small';
  return (
    <Button
      fill={isSmall}
      label="Bake report"
      icon="flame-outline"
      variant="secondary"
      onPress={() => navigation.navigate('BakeReport')}
    />
  );
}

export function CloseDayButton() {
  const navigation = useAppNavigation();
  const isSmall = useReportLayout() === 'small';
  return (
    <Button
      fill={isSmall}
      label="Close day"
      icon="moon-outline"
      onPress={() => navigation.navigate('CloseDay')}
    />
  );
}
