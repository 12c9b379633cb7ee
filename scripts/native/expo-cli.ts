import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

/** Runs the project's Expo CLI offline. Throws when its exit code is not 0. */
export function runExpoCli(cliArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  })
}
