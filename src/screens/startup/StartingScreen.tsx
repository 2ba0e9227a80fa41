import {Logo} from '../../components/illustrations/Logo';
import {Column, Grid} from '../../components/layout';
import {Skeleton} from '../../components/Skeleton';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {useHasElapsed} from '../../hooks/useHasElapsed';

const PLACEHOLDER_COUNT = 4;
const SKELETON_DELAY_MS = 500;

/** Continues the native launch screen, so that a quick start shows no skeleton. */
export function StartingScreen() {
  if (!useHasElapsed(SKELETON_DELAY_MS)) {
    return (
      <Column fill align="center" justify="center">
        <Logo size={96} />
      </Column>
    );
  }
  return (
    <WelcomeScreen title="Poppyseed" subtitle="Opening your store…">
      <Column accessible role="progressbar" aria-label="Loading">
        <Grid columnCount={2}>
          {Array.from({length: PLACEHOLDER_COUNT}, (_, index) => (
            <Skeleton key={index} height={140} />
          ))}
        </Grid>
      </Column>
    </WelcomeScreen>
  );
}
