/** Sells one day's tickets from a CSV file through the app's code, on a scratch server. */
import moment from 'moment';
import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {MemoryPlatform} from '../headless/MemoryPlatform';
import {runInterruptibly} from '../scripts/runInterruptibly';
import {runScript} from '../scripts/runScript';
import {createAccount, startScratchServer} from '../scripts/scratchServer';
import {type ReplayResult, replayTickets} from './replayTickets';
import {parseTickets, type Ticket} from './tickets';

function readArguments(): {filePath: string; date: string} {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {date: {type: 'string'}},
  });
  if (positionals.length !== 1 || values.date === undefined) {
    throw new Error('Usage: npm run -s replay:sales -- FILE --date YYYY-MM-DD');
  }
  if (!moment.utc(values.date, 'YYYY-MM-DD', true).isValid()) {
    throw new Error(
      `--date must be a date as YYYY-MM-DD, not "${values.date}".`,
    );
  }
  return {filePath: positionals[0], date: values.date};
}

async function replayOnScratchServer(
  tickets: Ticket[],
  signal: AbortSignal,
): Promise<ReplayResult> {
  const server = await startScratchServer();
  try {
    return await replayTickets(tickets, {
      credentials: createAccount(server.databaseUrl),
      createPlatform: () => new MemoryPlatform(server.url),
      signal,
    });
  } finally {
    await server.stop();
  }
}

runScript(async () => {
  const {filePath, date} = readArguments();
  const csvText = await readFile(filePath, 'utf8').catch((error: Error) => {
    throw new Error(`Cannot read ${filePath}: ${error.message}`);
  });
  const tickets = parseTickets(csvText, date);
  const unitCount = tickets.flat().length;
  console.log(`${date}: tickets ${tickets.length}, units ${unitCount}`);

  const result = await runInterruptibly(signal =>
    replayOnScratchServer(tickets, signal),
  );
  console.log(JSON.stringify(result));
  if (
    result.serverOrderCount !== tickets.length ||
    result.highestOrderNumber !== tickets.length ||
    result.serverUnitsSold !== unitCount ||
    result.serverTotalCents !== result.deviceTotalCents
  ) {
    throw new Error('The figures on the server differ from those sold.');
  }
});
