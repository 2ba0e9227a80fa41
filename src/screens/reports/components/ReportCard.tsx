import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

const ACTION_OVERHANG = 14;

interface ReportCardProps {
  title: string;
  subtitle?: string | null;
  action?: ReactNode;
}

export function ReportCard({
  title,
  subtitle,
  action,
  children,
}: PropsWithChildren<ReportCardProps>) {
  return (
    <Card style={styles.card}>
      <Row gap="xs" align="flex-start" style={styles.header}>
        <Column fill gap="xxs" style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </Card>
  );
}

// The header reaches into the card's padding, so that the action's touch target adds no height.
const styles = StyleSheet.create({
  card: {flexGrow: 1},
  header: {marginTop: -ACTION_OVERHANG, marginRight: -spacing.md},
  titles: {paddingTop: ACTION_OVERHANG, paddingBottom: spacing.xs},
  action: {marginBottom: -spacing.sm},
});
