import { execFileSync } from 'node:child_process'
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import generateTypeDeclarations, { astToString } from 'openapi-typescript'

import { toTrimRow, type TrimVariant } from '@/domain/trims'
import { runVenvCommand } from '@dev/scripts/backendStack'
import { getVenvExecutable, ROOT_DIRECTORY } from '@dev/scripts/paths'
import { requireBackendPackages, runScript } from '@dev/scripts/prerequisites'

const OPENAPI_PATH = path.join(ROOT_DIRECTORY, 'backend/openapi.json')
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src/services/generated')
const HEADER = '// Written by `npm run generate:api`. Do not edit.\n\n'

const createVehicleSnapshot = (): string => {
  const output = execFileSync(
    getVenvExecutable('python'),
    ['-m', 'dev.scripts.print_vehicle_data'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  )
  const data: { etag: string; makeByWmi: object; trims: TrimVariant[] } = JSON.parse(output)
  return [
    "import type { Make } from '@/domain/records'",
    "import type { TrimRow } from '@/domain/trims'",
    `export const MAKE_BY_WMI: Record<string, Make> = ${JSON.stringify(data.makeByWmi)}`,
    `export const SNAPSHOT_ETAG = ${JSON.stringify(data.etag)}`,
    'export const SNAPSHOT_TRIM_ROWS: TrimRow[] = [',
    ...data.trims.map((trim) => `${JSON.stringify(toTrimRow(trim))},`),
    ']\n',
  ].join('\n')
}

runScript(async () => {
  requireBackendPackages()
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  await runVenvCommand(['rennbuch', 'export-openapi', OPENAPI_PATH])
  const declarations = await generateTypeDeclarations(pathToFileURL(OPENAPI_PATH), {
    defaultNonNullable: false,
  })
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'api.ts'), HEADER + astToString(declarations))
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'vehicleSnapshot.ts'), HEADER + createVehicleSnapshot())
})
