/** Runs two stores of four devices under faults on a scratch server, and checks that nothing is lost. */
import {parseArgs} from 'node:util';
import {NIL as NIL_UUID} from 'uuid';
import {deriveId} from '../../src/domain/ids';
import {runInterruptibly} from '../scripts/runInterruptibly';
import {runScript} from '../scripts/runScript';
import {startScratchServer} from '../scripts/scratchServer';
import {Random} from '../seed/Random';
import {AppProcess} from './devices/AppProcess';
import {RunState} from './RunState';
import {formatCounts, simulateDays, START_TIME_MS} from './simulateDays';
import {SERVER_ENVIRONMENT, SimulatedServer} from './SimulatedServer';

const COMMAND = 'npm run -s simulate:sync --';
const MAX_PRINTED_VIOLATIONS = 20;

interface Options {
  seed: number;
  operationCount: number;
}

function readOptions(): Options {
  const {seed = '', operations = ''} = parseArgs({
    options: {seed: {type: 'string'}, operations: {type: 'string'}},
  }).values;
  if (!/^\d+$/.test(seed) || !/^[1-9]\d*$/.test(operations)) {
    throw new Error(
      `Usage: ${COMMAND} --seed N --operations M, with integers N ≥ 0 and M ≥ 1`,
    );
  }
  return {seed: Number(seed), operationCount: Number(operations)};
}

function prepareGlobals(seed: number): void {
  // As in a release build. Otherwise redux-persist logs each write to a full disk.
  Object.assign(process.env, {NODE_ENV: 'production'});
  let idCount = 0;
  Object.assign(crypto, {
    randomUUID: () => deriveId(NIL_UUID, `${seed}/${idCount++}`),
  });
  AppProcess.installGlobals();
}

async function runSimulation(
  {seed, operationCount}: Options,
  signal: AbortSignal,
): Promise<RunState> {
  const run = new RunState(START_TIME_MS);
  const scratchServer = await startScratchServer(SERVER_ENVIRONMENT);
  try {
    const server = new SimulatedServer(scratchServer, run);
    await simulateDays(
      {run, server, random: new Random(seed)},
      operationCount,
      signal,
    );
  } catch (error) {
    signal.throwIfAborted();
    run.reportViolation('exception', String((error as Error).stack));
  } finally {
    await scratchServer.stop();
  }
  return run;
}

runScript(async () => {
  const options = readOptions();
  prepareGlobals(options.seed);
  const run = await runInterruptibly(signal => runSimulation(options, signal));
  console.log(`Operations: ${formatCounts(run.operationCounts)}`);
  console.log(`Faults: ${formatCounts(run.faultCounts)}`);
  if (run.violations.length > 0) {
    console.log(run.violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n'));
    console.log(`Violations: ${formatCounts(run.violationCounts)}`);
    console.log(
      `Reproduce: ${COMMAND} --seed ${options.seed} --operations ${options.operationCount}`,
    );
    process.exitCode = 1;
  }
  console.log(JSON.stringify(run.getTotals()));
});
