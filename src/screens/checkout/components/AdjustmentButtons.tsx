import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import type {Adjustment} from '../useAdjustments';

export function AdjustmentButtons({adjustments}: {adjustments: Adjustment[]}) {
  return (
    <Row wrap gap="sm">
      {adjustments.map(adjustment => (
        <Column key={adjustment.label} style={styles.cell}>
          <Button variant="secondary" {...adjustment} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1}});
