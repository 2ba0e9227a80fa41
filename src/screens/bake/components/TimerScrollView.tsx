import {type ComponentRef, type PropsWithChildren, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';
import {useOnBatchStart} from '../useOnBatchStart';

/** A column with the timers at its top. It scrolls to them when a batch starts. */
export function TimerScrollView({children}: PropsWithChildren) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useOnBatchStart(() => scrollView.current?.scrollTo({y: 0, animated: false}));
  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
