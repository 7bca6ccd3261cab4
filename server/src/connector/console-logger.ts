import { type Logger, pino } from 'pino';
import { z } from 'zod';

const recordSchema = z.object({ time: z.number(), msg: z.string() });

/** Prints one plain line per record, for a person at the rig's PC. */
export function createConsoleLogger(): Logger {
  return pino(
    {},
    {
      write: (line) => {
        const record = recordSchema.parse(JSON.parse(line));
        console.log(
          `${new Date(record.time).toLocaleTimeString('en-GB')}  ${record.msg}`,
        );
      },
    },
  );
}
