import type {Random} from '../seed/Random';
import type {RunState} from './RunState';
import type {SimulatedServer} from './SimulatedServer';

/** What all stores and devices of a run share. */
export interface Environment {
  run: RunState;
  server: SimulatedServer;
  random: Random;
}
