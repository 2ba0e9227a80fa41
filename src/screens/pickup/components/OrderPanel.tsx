import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/layout';
import {splitIntoChunks} from '../../../domain/collections';
import type {PickupEntry} from '../../../domain/orders/pickupEntries';
import {SECOND_MS} from '../../../domain/time';
import {useClockValue} from '../../../hooks/useClockValue';
import {useTheme} from '../../../theme/ThemeProvider';
import {radii, spacing, tones} from '../../../theme/tokens';
import {useDisplayScale} from '../useDisplayScale';
import {DisplayText} from './DisplayText';

const PAGE_DURATION_MS = 6 * SECOND_MS;

const PANELS = {
  preparing: {
    title: 'Preparing',
    emptyMessage: 'Nothing in the works',
    icon: 'time',
    tone: 'neutral',
    numberColor: 'text',
    numberSize: 46,
    detailSize: 24,
    flex: 4,
  },
  ready: {
    title: 'Ready',
    emptyMessage: 'Your number shows here when it’s ready',
    icon: 'checkmark-circle',
    tone: 'success',
    numberColor: 'successText',
    numberSize: 72,
    detailSize: 32,
    flex: 5,
  },
} as const;

type PanelKind = keyof typeof PANELS;

function OrderTile({kind, entry}: {kind: PanelKind; entry?: PickupEntry}) {
  const {colors} = useTheme();
  const borderRadius = radii.card * useDisplayScale();
  const {tone, numberColor, numberSize, detailSize} = PANELS[kind];
  return (
    <Column
      fill
      align="center"
      justify="center"
      style={{
        borderRadius,
        paddingHorizontal: spacing.sm,
        backgroundColor: entry && colors[tones[tone].tint],
      }}>
      {entry && (
        <DisplayText tabular size={numberSize} color={numberColor}>
          {entry.number}
        </DisplayText>
      )}
      {entry?.detail ? (
        <DisplayText variant="heading" size={detailSize}>
          {entry.detail}
        </DisplayText>
      ) : null}
    </Column>
  );
}

interface OrderPanelProps {
  kind: PanelKind;
  entries: PickupEntry[];
  columnCount: number;
  rowCount: number;
}

/** A fixed grid of orders. If they exceed it, it cycles through pages. */
export function OrderPanel({
  kind,
  entries,
  columnCount,
  rowCount,
}: OrderPanelProps) {
  const scale = useDisplayScale();
  const {title, emptyMessage, icon, tone, flex} = PANELS[kind];
  const gap = spacing.md * scale;
  const pageSize = columnCount * rowCount;
  const pageCount = Math.max(1, Math.ceil(entries.length / pageSize));
  const pageIndex = useClockValue(
    now => Math.floor(Date.parse(now) / PAGE_DURATION_MS) % pageCount,
  );
  const cells = Array.from({length: pageSize}, (_, index) =>
    entries.at(pageIndex * pageSize + index),
  );
  return (
    <Card
      role="region"
      aria-label={title}
      style={{flex, gap, padding: spacing.lg * scale}}>
      <Row style={{gap}}>
        <IconTile icon={icon} tone={tone} size={56 * scale} />
        <DisplayText fill role="heading" size={40}>
          {title}
        </DisplayText>
        {pageCount > 1 && (
          <DisplayText tabular size={22} color="textMuted">
            {pageIndex + 1} of {pageCount}
          </DisplayText>
        )}
      </Row>
      {entries.length === 0 ? (
        <Column fill justify="center">
          <DisplayText
            variant="body"
            size={28}
            color="textMuted"
            align="center"
            numberOfLines={2}>
            {emptyMessage}
          </DisplayText>
        </Column>
      ) : (
        splitIntoChunks(cells, columnCount).map((rowCells, rowIndex) => (
          <Row key={rowIndex} fill align="stretch" style={{gap}}>
            {rowCells.map((entry, columnIndex) => (
              <OrderTile
                key={entry?.id ?? columnIndex}
                kind={kind}
                entry={entry}
              />
            ))}
          </Row>
        ))
      )}
    </Card>
  );
}
