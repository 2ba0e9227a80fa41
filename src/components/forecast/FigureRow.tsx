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
    <Row gap="sm" align="flex-start">
      {Object.entries(figures).map(([label, value]) => (
        <Column
          key={label}
          fill
          accessible
          role="group"
          aria-label={`${subject}: ${label} ${value}`}>
          <Text
            tabular
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {value}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
