import {StyleSheet} from 'react-native';
import type {PropsWithChildren} from 'react';
import {Column, Row} from '../../../../components/layout';
import {SectionLabel} from '../../../../components/Text';
import {sizes} from '../../../../theme/tokens';

/** `children` are the actions beside the title. */
export function ListHeading({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <Row style={styles.heading}>
      <Column fill>
        <SectionLabel>{title}</SectionLabel>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({heading: {minHeight: sizes.minTouchTarget}});
