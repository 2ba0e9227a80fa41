import {spawnSync} from 'node:child_process';
import {ROOT_DIRECTORY} from '../scripts/runCommand';

// A separate process, because the simulation replaces the clock and the timer functions.
function runSimulation(...args: string[]) {
  return spawnSync('npm', ['run', '-s', 'simulate:sync', '--', ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

test('loses nothing in 200 operations under faults', () => {
  const result = runSimulation('--seed', '1', '--operations', '200');

  expect(result).toMatchObject({
    status: 0,
    stderr: '',
    stdout: expect.stringMatching(
      /daylightSavingChange 2.*\n{"operationCount":200,"faultCount":\d+,"violationCount":0}\n$/,
    ),
  });
  expect(result.stdout).toContain('serverKill 1');
});

test('prints the usage for an operation count that is not a number', () => {
  expect(runSimulation('--seed', '1', '--operations', 'many')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Usage: /),
  });
});
