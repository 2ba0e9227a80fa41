import {Column, Row} from '../layout';
import {Text} from '../Text';

interface FigureRowProps {
  /** What the figures describe, for screen readers. */
  subject: string;
  /** Values by label, in display order. */
  figures: Record<string, string>;
}

export function FigureRow({subject, figures}: FigureRowProps) {
  return (
    <Row gap="xs" align="flex-start">
      {Object.entries(figures).map(([label, value]) => (
        <Column
          key={label}
          fill
          accessible
          role="group"
          aria-label={`${subject}: ${label} ${value}`}>
          <Text tabular variant="heading">
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
