import { deleteAccountDirectoryJob } from '../accounts/account-directory.ts';
import {
  deleteCalibrationFilesJob,
  deleteOldImageFilesJob,
  deleteOriginalsJob,
  deleteStackFilesJob,
} from '../processing/cleanup.jobs.ts';
import { developStackJob } from '../processing/develop-stack.job.ts';
import { inspectFrameJob } from '../processing/inspect-frame.job.ts';
import { renderLiveStackJob } from '../processing/live-stack.job.ts';
import { updateStackJob } from '../processing/update-stack.job.ts';
import type { JobHandler } from './job.ts';

export const JOB_HANDLERS: JobHandler[] = [
  deleteAccountDirectoryJob,
  deleteCalibrationFilesJob,
  deleteOldImageFilesJob,
  deleteOriginalsJob,
  deleteStackFilesJob,
  developStackJob,
  inspectFrameJob,
  renderLiveStackJob,
  updateStackJob,
];
