import {Column, Grid} from '../../components/layout';
import {Skeleton} from '../../components/Skeleton';
import {WelcomeScreen} from '../../components/WelcomeScreen';

const PLACEHOLDER_COUNT = 4;

export function StartingScreen() {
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
