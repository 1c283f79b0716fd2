// The directories that the scripts work in.
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');

export const MOBILE_DIRECTORY = resolve(ROOT_DIRECTORY, 'packages/mobile');
export const SERVER_DIRECTORY = resolve(ROOT_DIRECTORY, 'packages/server');
export const NODE_MODULES_DIRECTORY = resolve(ROOT_DIRECTORY, 'node_modules');
