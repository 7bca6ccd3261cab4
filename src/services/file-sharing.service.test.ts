import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from './file-sharing.service';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent.uri}/${name}`,
    exists: true,
    create: jest.fn(),
    delete: jest.fn(),
  })),
  File: Object.assign(
    jest.fn((parent, name) => ({ uri: `${parent.uri}/${name}` })),
    { downloadFileAsync: jest.fn(async (_url, destination) => destination) },
  ),
}));

const REMOTE_FILE = {
  url: 'https://culmina.test/image.jpg',
  headers: { Authorization: 'Bearer token' },
  fileName: 'M31.jpg',
};

describe('nativeFileSharing', () => {
  it('downloads with the given headers and shares the local copy', async () => {
    await nativeFileSharing.shareFile(REMOTE_FILE);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(
      REMOTE_FILE.url,
      expect.anything(),
      { headers: REMOTE_FILE.headers },
    );
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/downloads/M31.jpg');
  });

  it('keeps a name with slashes inside the download directory', async () => {
    await nativeFileSharing.shareFile({
      ...REMOTE_FILE,
      fileName: '../C/2025.jpg',
    });

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/downloads/..-C-2025.jpg',
    );
  });

  it('shares nothing after a failed download', async () => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error('status 404'));

    await expect(nativeFileSharing.shareFile(REMOTE_FILE)).rejects.toThrow(
      'status 404',
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('deletes the download directory', () => {
    nativeFileSharing.deleteDownloads();

    expect(Directory.mock.results[0].value.delete).toHaveBeenCalled();
  });
});
