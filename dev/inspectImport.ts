import { createReadStream, statSync } from 'node:fs'
import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { getToday } from '@/domain/calendarDate'
import { ImportError } from '@/importers/importError'
import { createImportPlan } from '@/importers/importPlan'
import { parseImportFile } from '@/importers/parseImport'
import { DATE_ORDERS, type DateOrder } from '@/importers/types'

const USAGE = `usage: npm run inspect-import -- FILE [--date-order ${DATE_ORDERS.join('|')}]`
const EMPTY_GARAGE = { laps: [], serviceEntries: [], customTracks: [] }

const inspectFile = async (path: string, dateOrder: DateOrder | undefined) => {
  const parsedImport = await parseImportFile({
    name: basename(path),
    sizeBytes: statSync(path).size,
    readChunks: () => createReadStream(path),
  })
  const plan = createImportPlan(parsedImport, { dateOrder }, EMPTY_GARAGE, getToday())
  const isDateKnown = !plan.ambiguousFields.includes('dateOrder')
  return {
    format: parsedImport.format,
    laps: plan.laps.map(({ index, trackTarget, isSelectable, ...lap }) => ({
      ...lap,
      date: isDateKnown ? lap.date : null,
      selected: lap.exclusionReason === null,
    })),
    serviceEntries: plan.serviceEntries.map(({ index, isSelectable, ...entry }) => ({
      ...entry,
      date: isDateKnown ? entry.date : null,
      selected: entry.exclusionReason === null,
    })),
    errors: plan.errors,
    ignoredColumnNames: parsedImport.ignoredColumnNames ?? [],
    ambiguousFields: plan.ambiguousFields,
  }
}

const main = async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  })
  const [path] = positionals
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order'])
  if (path === undefined || positionals.length > 1 || dateOrder !== values['date-order']) {
    throw new Error(USAGE)
  }
  // npm runs scripts in the repository root, and INIT_CWD is where the command was typed.
  const report = await inspectFile(resolve(process.env.INIT_CWD ?? '', path), dateOrder)
  console.log(JSON.stringify(report, null, 2))
}

main().catch((error: Error) => {
  console.error(error instanceof ImportError ? `${error.code}: ${error.message}` : error.message)
  process.exitCode = 1
})
