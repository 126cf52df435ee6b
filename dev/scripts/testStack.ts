import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createWriteStream, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { concurrently } from 'concurrently'
import sirv from 'sirv'

import {
  type BackendOptions,
  createBackendCommands,
  prepareDatabase,
} from '@dev/scripts/backendStack'
import { dropDatabase, getDatabaseUrl } from '@dev/scripts/database'
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '@dev/scripts/paths'

/** The export holds this name, and the browser maps it to the API's port of each run. */
export const PREVIEW_API_HOST = 'api.localhost:8000'

const LOOPBACK_ADDRESS = '127.0.0.1'
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist')
const STARTUP_TIMEOUT_MS = 120_000

const RAISED_ADDRESS_LIMITS = Object.fromEntries(
  ['LOGIN', 'REGISTRATION', 'PASSWORD_RESET', 'ASSISTANT'].map((name) => [
    `${name}_LIMIT_PER_ADDRESS`,
    '100000',
  ]),
)

export interface TestStack {
  apiUrl: string
  previewUrl: string
  /** The output of the API, the worker, the gateway and the mail sink. */
  logPath: string
  stop: () => Promise<void>
}

const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, LOOPBACK_ADDRESS)
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

const exportPreview = async (): Promise<void> => {
  const child = spawn('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://${PREVIEW_API_HOST}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const [exitCode] = await once(child, 'exit')
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code=${exitCode}`)
  }
}

const waitUntilHealthy = async (baseUrl: string, logPath: string): Promise<void> => {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await fetch(`${baseUrl}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${baseUrl} did not start in ${STARTUP_TIMEOUT_MS} ms; see ${logPath}`)
    }
    await setTimeout(250)
  }
}

/**
 * Starts the exported preview and the whole backend on free loopback ports, with a seeded database
 * of their own. REUSE_PREVIEW=1 skips the export.
 */
export const startTestStack = async (
  environment: Record<string, string> = {},
): Promise<TestStack> => {
  const databaseName = `rennbuch_e2e_${randomBytes(6).toString('hex')}`
  const [api, gateway, mail, preview] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ])
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${api}`
  const previewUrl = `http://${LOOPBACK_ADDRESS}:${preview}`
  const logPath = path.join(DATA_DIRECTORY, 'e2e.log')
  const options: BackendOptions = {
    databaseUrl: getDatabaseUrl(databaseName),
    dataDirectory: path.join(DATA_DIRECTORY, databaseName),
    bindAddress: LOOPBACK_ADDRESS,
    publicAddress: LOOPBACK_ADDRESS,
    ports: { api, gateway, mail },
    corsOrigins: [previewUrl],
  }

  const cleanupSteps: (() => unknown)[] = [
    () => dropDatabase(databaseName),
    () => rmSync(options.dataDirectory, { recursive: true, force: true }),
  ]
  const stop = async () => {
    for (const runStep of cleanupSteps) {
      await runStep()
    }
  }

  try {
    await prepareDatabase(options)
    const { commands, result } = concurrently(
      createBackendCommands(options, { ...RAISED_ADDRESS_LIMITS, ...environment }),
      {
        outputStream: createWriteStream(logPath),
      },
    )
    const exit = result.catch(() => undefined)
    cleanupSteps.unshift(() => {
      commands.forEach((command) => command.kill('SIGKILL'))
      return exit
    })

    if (!process.env.REUSE_PREVIEW) {
      await exportPreview()
    }
    const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(
      preview,
      LOOPBACK_ADDRESS,
    )
    cleanupSteps.unshift(() => previewServer.close())

    await waitUntilHealthy(apiUrl, logPath)
    await waitUntilHealthy(`http://${LOOPBACK_ADDRESS}:${gateway}`, logPath)
  } catch (error) {
    await stop()
    throw error
  }
  return { apiUrl, previewUrl, logPath, stop }
}
