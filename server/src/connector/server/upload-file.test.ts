import { expect, it, vi } from 'vitest';

import { uploadFile } from './upload-file.ts';

vi.mock('node:path', () => import('node:path/win32'));

it('fails with a retryable error while the drive of the file is missing', async () => {
  const server = {
    getUpload: async () => ({ receivedBytes: 0, isComplete: false }),
  };
  const original = {
    path: String.raw`Q:\frames\light.fits`,
    sha256: '0'.repeat(64),
    sizeBytes: 1,
  };

  await expect(uploadFile(server, original)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});
