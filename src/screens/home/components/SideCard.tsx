import {Fragment, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Divider, Grid} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {useIsMedium, useIsWide} from '../../../hooks/useIsWide';
import {AttentionList} from './AttentionList';
import {OnTheClockList} from './OnTheClockList';

const LISTS = [
  {title: 'Needs attention', List: AttentionList},
  {title: 'On the clock', List: OnTheClockList},
];

/** Fills its parent and scrolls each list, so that they never make Home taller. */
export function SideCard() {
  return (
    <Card style={StyleSheet.absoluteFill}>
      {LISTS.map(({title, List}, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <Column gap="xs" style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0}>
              <List />
            </ScrollView>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

/** The side card's lists at full height, for below the tiles. `children` get a column before them. */
export function ListCards({children}: PropsWithChildren) {
  const cellCount = LISTS.length + (children ? 1 : 0);
  return (
    <Grid
      columnCount={useIsMedium() ? cellCount : 1}
      gap={useIsWide() ? 'lg' : 'md'}>
      {children}
      {LISTS.map(({title, List}) => (
        <Card key={title} gap="xs" style={styles.listCard}>
          <SectionLabel>{title}</SectionLabel>
          <Column>
            <List />
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  section: {flexShrink: 1, minHeight: 84},
  listCard: {flexGrow: 1},
});
