import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Header} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {FloatSheet} from './FloatSheet';

export function ClosedDrawerCard() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card gap="lg">
      <Header
        leading={<IconTile icon="cash-outline" tone="neutral" />}
        title="Drawer is closed"
        subtitle="You can still take cash"
      />
      <Text color="textMuted">
        Open it with your starting cash. When you count it at the end, you’ll
        see whether it is over or short.
      </Text>
      <Button
        size="large"
        label="Open drawer"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FloatSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
