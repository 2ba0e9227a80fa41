import type {PropsWithChildren} from 'react';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';

interface FigureRowProps {
  label: string;
  detail: string;
}

/** A label above its detail, with `children` at the end of the row. */
export function FigureRow({
  label,
  detail,
  children,
}: PropsWithChildren<FigureRowProps>) {
  return (
    <Row accessible>
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{label}</Text>
        {detail ? (
          <Text tabular variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
