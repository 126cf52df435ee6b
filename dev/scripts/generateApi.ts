import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import generateTypeDeclarations, { astToString } from 'openapi-typescript'

import { runVenvCommand } from '@dev/scripts/backendStack'
import { ROOT_DIRECTORY } from '@dev/scripts/paths'
import { requireBackendPackages, runScript } from '@dev/scripts/prerequisites'

const OPENAPI_PATH = path.join(ROOT_DIRECTORY, 'backend/openapi.json')
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src/services/generated')
const HEADER = '// Written by `npm run generate:api`. Do not edit.\n\n'

runScript(async () => {
  requireBackendPackages()
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  await runVenvCommand(['rennbuch', 'export-openapi', OPENAPI_PATH])
  const declarations = await generateTypeDeclarations(pathToFileURL(OPENAPI_PATH), {
    defaultNonNullable: false,
  })
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'api.ts'), HEADER + astToString(declarations))
})
