import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { ConcurrentlyCommandInput } from 'concurrently'

import { createDatabaseIfMissing, getDatabaseName } from '@dev/scripts/database'
import { getVenvExecutable, ROOT_DIRECTORY } from '@dev/scripts/paths'
import { requireBackendPackages } from '@dev/scripts/prerequisites'

export interface BackendOptions {
  databaseUrl: string
  dataDirectory: string
  /** The address that the API and the gateway listen on. */
  bindAddress: string
  /** The address that clients use. */
  publicAddress: string
  ports: { api: number; gateway: number; mail: number }
  corsOrigins: string[]
}

type Environment = Record<string, string>

const readOrCreateSecretKey = (dataDirectory: string): string => {
  const keyPath = path.join(dataDirectory, 'secret-key')
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, { recursive: true })
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 })
  }
  return readFileSync(keyPath, 'utf8')
}

const createBackendEnvironment = (options: BackendOptions): Environment => ({
  DATABASE_URL: options.databaseUrl,
  SECRET_KEY: readOrCreateSecretKey(options.dataDirectory),
  PUBLIC_URL: `http://${options.publicAddress}:${options.ports.api}`,
  ATTACHMENT_DIRECTORY: path.join(options.dataDirectory, 'attachments'),
  FONT_DIRECTORY: path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts'),
  CORS_ORIGINS: options.corsOrigins.join(','),
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(options.ports.mail),
  SMTP_SECURITY: 'none',
  PAYMENT_GATEWAY_URL: `http://${options.publicAddress}:${options.ports.gateway}`,
  PAYMENT_GATEWAY_KEY: 'stand-in-gateway-key',
  PYTHONUNBUFFERED: '1',
})

export const runVenvCommand = async (
  [executable, ...args]: [string, ...string[]],
  environment: Environment = {},
): Promise<void> => {
  const child = spawn(getVenvExecutable(executable), args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  })
  const [exitCode] = await once(child, 'exit')
  if (exitCode !== 0) {
    throw new Error(`"${executable} ${args.join(' ')}" exited with code=${exitCode}`)
  }
}

/** Creates, migrates and seeds the database. Each step skips what is already done. */
export const prepareDatabase = async (options: BackendOptions): Promise<void> => {
  requireBackendPackages()
  await createDatabaseIfMissing(getDatabaseName(options.databaseUrl))
  const environment = createBackendEnvironment(options)
  await runVenvCommand(['rennbuch', 'migrate'], environment)
  await runVenvCommand(['python', '-m', 'dev.seed'], environment)
}

/** Returns the API, the worker and the two stand-in services. */
export const createBackendCommands = (
  options: BackendOptions,
  extraEnvironment: Environment = {},
): ConcurrentlyCommandInput[] => {
  const { bindAddress, ports, dataDirectory } = options
  const moduleArguments = {
    api: `uvicorn rennbuch.main:app --host ${bindAddress} --port ${ports.api} --ws-max-size 4096 --timeout-keep-alive 150`,
    worker: `celery --app rennbuch.worker --quiet worker --beat --pool solo --schedule "${dataDirectory}/celerybeat-schedule"`,
    gateway: `dev.payment_gateway --host ${bindAddress} --port ${ports.gateway} --state-file "${dataDirectory}/gateway.json"`,
    mail: `dev.mail_sink --port ${ports.mail}`,
  }
  const env = { ...createBackendEnvironment(options), ...extraEnvironment }

  return Object.entries(moduleArguments).map(([name, args]) => ({
    name,
    command: `backend/.venv/bin/python -m ${args}`,
    cwd: ROOT_DIRECTORY,
    env,
  }))
}
