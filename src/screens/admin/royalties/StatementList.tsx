import {useState} from 'react';
import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import type {Schemas} from '../../../domain/types';
import {formatWeek} from './formatWeek';
import {StatementSheet} from './StatementSheet';

const PAGE_SIZE = 13;

type Statement = Schemas['RoyaltyStatement'];

function describeStatement({charge, adjustments, currency}: Statement): string {
  const netSales = `${formatMoney(charge.netSalesCents, currency)} net sales`;
  return adjustments.length > 0 ? `${netSales} · Adjusted` : netSales;
}

export function StatementList({statements}: {statements: Statement[]}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [openStatement, setOpenStatement] = useState<Statement | null>(null);
  return (
    <>
      <ListGroup title="Statements">
        {statements.length === 0 && (
          <ListRow
            leading={<IconTile icon="document-text" size={40} />}
            title="No statements yet"
            detail="Your first one arrives on Monday."
          />
        )}
        {statements.slice(0, visibleCount).map(statement => (
          <ListRow
            key={statement.charge.weekStart}
            title={formatWeek(statement.charge)}
            detail={describeStatement(statement)}
            trailing={
              <Text tabular variant="bodyStrong">
                {formatMoney(statement.totalCents, statement.currency)}
              </Text>
            }
            onPress={() => setOpenStatement(statement)}
          />
        ))}
      </ListGroup>
      {statements.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show older statements"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {openStatement && (
        <StatementSheet
          statement={openStatement}
          onClose={() => setOpenStatement(null)}
        />
      )}
    </>
  );
}
