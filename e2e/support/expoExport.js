import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

/** Runs `expo export` in `projectPath` and resolves to the output directory. */
export const exportProject = async (projectPath, exportArguments) => {
  const projectDirectory = path.join(ROOT_DIRECTORY, projectPath);
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  return path.join(projectDirectory, 'dist');
};
