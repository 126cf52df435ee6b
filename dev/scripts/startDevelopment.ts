import { once } from 'node:events'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently'

import {
  type BackendOptions,
  createBackendCommands,
  prepareDatabase,
} from '@dev/scripts/backendStack'
import { DATABASE_URL } from '@dev/scripts/database'
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '@dev/scripts/paths'
import { MissingPrerequisiteError, runScript } from '@dev/scripts/prerequisites'

const BACKEND_PORTS = { api: 8000, gateway: 8010, mail: 8025 }
const APP_PORTS = { metro: 8081, preview: 8082 }
const LOOPBACK_ADDRESS = '127.0.0.1'

/** A phone reaches this machine by its LAN address. DEV_HOST overrides the first one found. */
const getPublicAddress = (): string =>
  process.env.DEV_HOST ||
  (Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    LOOPBACK_ADDRESS)

const requireFreePort = async (port: number): Promise<void> => {
  const server = createServer().listen(port, LOOPBACK_ADDRESS)
  await once(server, 'listening').catch(() => {
    throw new MissingPrerequisiteError(`Port ${port} is in use. Stop the program that holds it.`)
  })
  await once(server.close(), 'close')
}

const createAppCommands = (publicAddress: string): ConcurrentlyCommandInput[] => [
  {
    name: 'phone',
    command: `npx expo start --dev-client --port ${APP_PORTS.metro}`,
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: { EXPO_PUBLIC_API_URL: `http://${publicAddress}:${BACKEND_PORTS.api}`, EXPO_OFFLINE: '1' },
  },
  {
    name: 'preview',
    command: `npx expo start --port ${APP_PORTS.preview}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${BACKEND_PORTS.api}`, EXPO_OFFLINE: '1' },
  },
]

const printAddresses = (publicAddress: string, includesApp: boolean): void => {
  const apiUrl = `http://${publicAddress}:${BACKEND_PORTS.api}`
  console.log(`\nAPI           ${apiUrl}`)
  console.log(`Web garage    ${apiUrl}/garage`)
  console.log(`Back office   ${apiUrl}/back-office`)
  if (includesApp) {
    console.log(`Phone         http://${publicAddress}:${APP_PORTS.metro} (development build)`)
    console.log(`Preview       http://localhost:${APP_PORTS.preview}`)
  }
  console.log('Ctrl-C stops everything.\n')
}

runScript(async () => {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean' } } })
  const includesApp = !values['backend-only']
  const publicAddress = getPublicAddress()
  const options: BackendOptions = {
    databaseUrl: DATABASE_URL,
    dataDirectory: path.join(DATA_DIRECTORY, 'development'),
    bindAddress: publicAddress === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : '0.0.0.0',
    publicAddress,
    ports: BACKEND_PORTS,
    corsOrigins: ['localhost', LOOPBACK_ADDRESS].map(
      (host) => `http://${host}:${APP_PORTS.preview}`,
    ),
  }

  const ports = Object.values({ ...BACKEND_PORTS, ...(includesApp ? APP_PORTS : {}) })
  await Promise.all(ports.map(requireFreePort))
  await prepareDatabase(options)
  printAddresses(publicAddress, includesApp)

  const { result } = concurrently(
    [...createBackendCommands(options), ...(includesApp ? createAppCommands(publicAddress) : [])],
    { killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: ['auto'] },
  )
  await result.catch(() => (process.exitCode = 1))
})
