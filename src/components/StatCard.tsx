import {StyleSheet} from 'react-native';
import {useIsWide} from '../hooks/useIsWide';
import type {Tone} from '../theme/tokens';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './layout';
import {Text} from './Text';

interface StatCardProps {
  label: string;
  value: string;
  detail: string;
  icon: IconName;
  tone?: Tone;
}

export function StatCard({label, value, detail, icon, tone}: StatCardProps) {
  const isWide = useIsWide();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${value}, ${detail}`}
      gap="sm"
      padding={isWide ? 'lg' : 'md'}
      style={styles.card}>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={isWide ? 32 : 28} />
        {/* In capitals, a two-word label wraps in half a phone's width. */}
        <Text fill variant={isWide ? 'label' : 'badge'} color="textMuted">
          {label}
        </Text>
      </Row>
      <Text
        variant={isWide ? 'statValue' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
