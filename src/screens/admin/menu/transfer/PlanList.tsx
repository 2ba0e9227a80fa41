import {useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useCardStyles} from '../../../../components/Card';
import {Column, Divider, Row} from '../../../../components/layout';
import {ListRow} from '../../../../components/ListRow';
import {Notice} from '../../../../components/Notice';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {groupBy} from '../../../../domain/collections';
import {MAX_ITEM_NAME_LENGTH} from '../../../../domain/menu/fieldSchemas';
import type {
  ImportEntry,
  ImportPlan,
  Outcome,
} from '../../../../domain/menu/transfer/types';
import {radii, spacing} from '../../../../theme/tokens';

const TABS = [
  {
    outcome: 'added',
    label: 'New',
    color: 'successText',
    emptyText: 'Nothing will be added.',
  },
  {
    outcome: 'changed',
    label: 'Changed',
    color: 'primaryText',
    emptyText: 'Nothing on your menu will change.',
  },
  {
    outcome: 'skipped',
    label: 'Skipped',
    color: 'dangerText',
    emptyText: 'No rows are skipped.',
  },
  {
    outcome: 'unchanged',
    label: 'Same',
    color: 'text',
    emptyText: 'No rows are the same as your menu.',
  },
] as const;

function renderEntry({item: {name, detail, rowNumber}}: {item: ImportEntry}) {
  return (
    <ListRow
      title={name.slice(0, MAX_ITEM_NAME_LENGTH) || 'No name'}
      detail={detail}
      trailing={
        <Text variant="caption" color="textMuted" tabular>
          Row {rowNumber}
        </Text>
      }
    />
  );
}

function PlanNotices({plan: {records, entries, notes}}: {plan: ImportPlan}) {
  const hasUnchangedRows = entries.some(({outcome}) => outcome === 'unchanged');
  return (
    <Column gap="sm">
      {records.length === 0 && (
        <Notice
          tone={hasUnchangedRows ? 'success' : 'warning'}
          title="Nothing to import"
          message={
            hasUnchangedRows
              ? 'Your menu already has these rows.'
              : 'The file has no rows that can be used.'
          }
        />
      )}
      {records.length > 0 && notes.length > 0 && (
        <Notice tone="primary" title="Good to know" message={notes.join(' ')} />
      )}
    </Column>
  );
}

/** The rows of an import, with one virtualized list per outcome. */
export function PlanList({plan}: {plan: ImportPlan}) {
  const cardStyles = useCardStyles();
  const entriesByOutcome = useMemo(
    () => groupBy(plan.entries, entry => entry.outcome),
    [plan],
  );
  const listEntries = (outcome: Outcome) => entriesByOutcome.get(outcome) ?? [];
  const [openTab, setOpenTab] = useState(
    TABS.find(tab => entriesByOutcome.has(tab.outcome)) ?? TABS[0],
  );
  return (
    <>
      <Row role="radiogroup" aria-label="Rows to show" gap="sm" align="stretch">
        {TABS.map(tab => {
          const entryCount = listEntries(tab.outcome).length;
          return (
            <Touchable
              key={tab.outcome}
              role="radio"
              label={`${tab.label}: ${entryCount}`}
              aria-checked={tab === openTab}
              onPress={() => setOpenTab(tab)}
              style={[
                cardStyles.card,
                styles.tab,
                tab === openTab && cardStyles.selected,
              ]}>
              <Text
                variant="heading"
                tabular
                color={entryCount > 0 ? tab.color : 'textMuted'}>
                {entryCount}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FlatList
        key={openTab.outcome}
        data={listEntries(openTab.outcome)}
        keyExtractor={entry => String(entry.rowNumber)}
        renderItem={renderEntry}
        windowSize={5}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<PlanNotices plan={plan} />}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.emptyText}>
            {openTab.emptyText}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: 56,
    borderRadius: radii.control,
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  emptyText: {padding: spacing.xxl},
});
