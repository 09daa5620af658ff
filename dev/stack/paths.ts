import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'preview');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
