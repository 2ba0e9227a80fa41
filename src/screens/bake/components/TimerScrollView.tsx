import {
  type ComponentRef,
  type PropsWithChildren,
  useEffect,
  useRef,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {selectRunningBakes} from '../../../features/bake/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {spacing} from '../../../theme/tokens';

/** A column with the timers at its top. It scrolls to them when a batch starts. */
export function TimerScrollView({children}: PropsWithChildren) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const runningCount = useAppSelector(
    state => selectRunningBakes(state).length,
  );
  const previousCount = useRef(runningCount);
  useEffect(() => {
    if (runningCount > previousCount.current) {
      scrollView.current?.scrollTo({y: 0, animated: false});
    }
    previousCount.current = runningCount;
  }, [runningCount]);
  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
