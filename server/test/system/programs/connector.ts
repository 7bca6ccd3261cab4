/** The real connector on the test's clock, with fast timings. */
import { FAST_TIMINGS } from '../../../dev/fast-connector-timings.ts';
import type { ConnectorOptions } from '../../../src/connector/connector.types.ts';
import { startConnector } from '../../../src/connector/start-connector.ts';
import { createLogger } from '../../../src/logger.ts';
import { initializeProgram } from './initialize-program.ts';

const { clock, options } = initializeProgram();

await startConnector({
  ...(options as Pick<ConnectorOptions, 'stateDirectory' | 'ninaUrl'>),
  clock,
  logger: createLogger('error'),
  timings: FAST_TIMINGS,
});
process.send?.('ready');
