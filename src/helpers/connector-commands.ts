const CONNECTOR_FILE_NAME = 'culmina-connector.mjs';
const DOWNLOAD_PATH = '/api/connector/download';

export const RUN_COMMAND = `node ${CONNECTOR_FILE_NAME}`;

export const IMPORT_CALIBRATION_COMMAND = `${RUN_COMMAND} import-calibration "D:\\Calibration"`;

// In Windows PowerShell, plain "curl" is an alias for another command.
export const formatDownloadCommand = (serverUrl: string) =>
  `curl.exe -o ${CONNECTOR_FILE_NAME} "${serverUrl}${DOWNLOAD_PATH}"`;

export const formatPairCommand = (serverUrl: string, code: string) =>
  `${RUN_COMMAND} pair --server "${serverUrl}" --code ${code}`;
