import { deleteAccountDirectoryJob } from '../accounts/account-directory.ts';
import type { JobHandler } from './job.ts';

export const JOB_HANDLERS: JobHandler[] = [deleteAccountDirectoryJob];
