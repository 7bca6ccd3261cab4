export const CONNECTOR_VERSION = '1.0.0';
