import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface FileSharing {
  /** Downloads the file and opens the share sheet, which also saves to Photos and Files. */
  shareFile: (file: RemoteFile) => Promise<void>;
  deleteDownloads: () => void;
}

const PATH_CHARACTERS_PATTERN = /[/\\:*?"<>|%#]/g;

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

const deleteDownloads = () => {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
};

export const nativeFileSharing: FileSharing = {
  shareFile: async ({ url, headers, fileName }) => {
    // The receiving app may read a file after the sheet has closed, so it stays until the next share.
    deleteDownloads();
    const directory = getDownloadDirectory();
    directory.create();

    const destination = new File(
      directory,
      fileName.replace(PATH_CHARACTERS_PATTERN, '-'),
    );
    const file = await File.downloadFileAsync(url, destination, { headers });
    await shareAsync(file.uri);
  },
  deleteDownloads,
};
