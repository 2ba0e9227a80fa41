import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Divider} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {useIsWide} from '../../../hooks/useIsWide';
import {AttentionList} from './AttentionList';
import {OnTheClockList} from './OnTheClockList';

/** On a tablet it fills its parent and scrolls its lists, so they never make Home taller. */
export function SideCard() {
  return (
    <Card style={useIsWide() && StyleSheet.absoluteFill}>
      <ListSection title="Needs attention">
        <AttentionList />
      </ListSection>
      <Divider />
      <ListSection title="On the clock">
        <OnTheClockList />
      </ListSection>
    </Card>
  );
}

function ListSection({title, children}: PropsWithChildren<{title: string}>) {
  const isWide = useIsWide();
  return (
    <Column gap="xs" style={isWide && styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {isWide ? (
        <ScrollView nestedScrollEnabled persistentScrollbar>
          {children}
        </ScrollView>
      ) : (
        <Column>{children}</Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({section: {flexShrink: 1, minHeight: 84}});
