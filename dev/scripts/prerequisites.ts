import { existsSync } from 'node:fs'
import path from 'node:path'

import { getVenvExecutable } from '@dev/scripts/paths'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Its message is one line that names what is missing. */
export class MissingPrerequisiteError extends Error {}

export const requireBackendPackages = (): void => {
  if (!existsSync(getVenvExecutable('rennbuch'))) {
    throw new MissingPrerequisiteError(
      "The server's packages are missing. Run: poetry -P backend install",
    )
  }
}

export const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) {
    throw new MissingPrerequisiteError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  }
  return executablePath
}

/** Runs a script's main function, and prints a missing prerequisite without a stack trace. */
export const runScript = (main: () => Promise<void>): void => {
  main().catch((error: unknown) => {
    console.error(error instanceof MissingPrerequisiteError ? error.message : error)
    process.exit(1)
  })
}
