import { Client, escapeIdentifier } from 'pg'

import { MissingPrerequisiteError } from '@dev/scripts/prerequisites'

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres@localhost:5432/rennbuch_dev'

// The URL class refuses a socket address such as postgresql://user@/name?host=/run/postgresql.
const DATABASE_URL_PARTS = /^(\w+:\/\/[^/?]*)\/?([^?]*)/

/** Returns the URL of another database on the server that DATABASE_URL names. */
export const getDatabaseUrl = (databaseName: string): string =>
  DATABASE_URL.replace(DATABASE_URL_PARTS, `$1/${databaseName}`)

export const getDatabaseName = (databaseUrl: string): string => {
  const databaseName = DATABASE_URL_PARTS.exec(databaseUrl)?.[2]
  if (!databaseName) {
    throw new MissingPrerequisiteError(
      'DATABASE_URL must have the form postgresql://user@host/name',
    )
  }
  return decodeURIComponent(databaseName)
}

const runOnServer = async (action: (client: Client) => Promise<unknown>): Promise<void> => {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new MissingPrerequisiteError(
      `PostgreSQL is not reachable at ${client.host}:${client.port} (${error.message || error.code}). Start it or set DATABASE_URL.`,
    )
  })
  try {
    await action(client)
  } finally {
    await client.end()
  }
}

export const createDatabaseIfMissing = (databaseName: string): Promise<void> =>
  runOnServer(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ])
    if (existing.rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`)
    }
  })

export const dropDatabase = (databaseName: string): Promise<void> =>
  runOnServer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  )
