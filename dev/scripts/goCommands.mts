import { spawnSync } from 'node:child_process';
import path from 'node:path';
import {
  DATA_DIRECTORY,
  exitWithMessage,
  getServerEnvironment,
  SERVER_DIRECTORY,
} from './environment.mts';

const checkGoToolchain = () => {
  const result = spawnSync('go', ['env', 'CC', 'CGO_ENABLED'], { encoding: 'utf8' });
  if (result.error) {
    exitWithMessage('Go is not on PATH: install it from https://go.dev/dl.');
  }
  const [compilerCommand = '', cgoEnabled] = result.stdout.split(/\r?\n/);
  const [compiler = ''] = compilerCommand.split(' ');
  if (cgoEnabled !== '1' || spawnSync(compiler, ['--version']).status !== 0) {
    exitWithMessage('Go found no C compiler: install gcc or clang, and leave CGO_ENABLED unset.');
  }
};

/** Runs to completion with the server's environment, and exits with the status of a failure. */
export const runServerCommand = (command: string, args: string[], cwd: string): void => {
  const { status } = spawnSync(command, args, {
    cwd,
    env: getServerEnvironment(),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

export const runGo = (args: string[]): void => {
  checkGoToolchain();
  runServerCommand('go', args, SERVER_DIRECTORY);
};

/** Returns the executable's path. `go run` would not forward a termination signal to it. */
export const buildGoCommand = (packagePath: string): string => {
  const extension = process.platform === 'win32' ? '.exe' : '';
  const executablePath = path.join(DATA_DIRECTORY, 'bin', path.basename(packagePath) + extension);
  runGo(['build', '-o', executablePath, packagePath]);
  return executablePath;
};
