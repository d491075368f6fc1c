import {execFileSync} from 'node:child_process';
import {resolvePath, ROOT_DIRECTORY} from './projectFiles';

/** Returns the standard output. Throws when the command exits with an error. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [resolvePath('node_modules/react-native/cli.js'), ...cliArguments],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe'},
  );
}
