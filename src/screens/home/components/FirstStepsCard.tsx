import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Column, Row} from '../../../components/layout';
import {SectionLabel, Text} from '../../../components/Text';
import {useIsMedium} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';

export function FirstStepsCard({hasMenu}: {hasMenu: boolean}) {
  const navigation = useAppNavigation();
  const isMedium = useIsMedium();
  const Actions = isMedium ? Row : Column;
  return (
    <Card padding={isMedium ? 'xl' : 'lg'} gap="lg">
      <Row>
        <Column fill gap="sm">
          <SectionLabel>First steps</SectionLabel>
          <Text variant="title">
            {hasMenu ? 'Your menu is ready' : 'Your store is set up'}
          </Text>
          <Text color="textMuted">
            {hasMenu
              ? 'Start selling now, or first give each person their own PIN.'
              : 'Load the chain’s starter menu or build your own, and you are ready to sell.'}
          </Text>
        </Column>
        <Illustration name="dozen" size={isMedium ? 112 : 64} />
      </Row>
      <Actions gap="md">
        <Button
          size="large"
          label={hasMenu ? 'Take your first order' : 'Build your menu'}
          onPress={() =>
            hasMenu
              ? navigation.navigate('Register')
              : navigation.navigate('Admin', {page: 'menu'})
          }
        />
        <Button
          size="large"
          variant="secondary"
          label="Add your staff"
          onPress={() => navigation.navigate('Admin', {page: 'staff'})}
        />
      </Actions>
    </Card>
  );
}
