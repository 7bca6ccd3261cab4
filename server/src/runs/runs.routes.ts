import { requireRecord } from '../http/api-error.ts';
import { sendMediaFile } from '../http/media.ts';
import { defineRoutes } from '../http/route.ts';
import { getLiveStackPath } from '../storage/storage-paths.ts';
import { saveCaptureReport } from './capture-reports.ts';
import { findRun } from './runs.repository.ts';
import { runOperations } from './runs.schemas.ts';
import {
  deleteRunOriginals,
  developRun,
  getRunRecord,
  listRunRecords,
} from './runs.service.ts';

export const runRoutes = defineRoutes(runOperations, {
  listRuns: (context, { accountId, query }) =>
    listRunRecords(context, accountId, query),
  getRun: (context, { accountId, params }) =>
    getRunRecord(context, accountId, params.id),
  developRun: (context, { accountId, params }) =>
    developRun(context, accountId, params.id),
  deleteRunOriginals: (context, { accountId, params }) =>
    deleteRunOriginals(context, accountId, params.id),
  getLiveStack: async (
    { database, settings },
    { accountId, params, response },
  ) => {
    const run = requireRecord(
      await findRun(database, accountId, params.id),
      'run',
    );
    sendMediaFile(response, getLiveStackPath(settings, run));
  },
  reportCapture: (context, { accountId, body }) =>
    saveCaptureReport(context, accountId, body),
});
