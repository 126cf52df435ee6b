import type { ServiceEntry } from '@/domain/records'
import { compareStrings } from '@/domain/text'

export interface ServiceYear {
  year: string
  /** Null when no entry of the year has a cost. */
  totalCents: number | null
  entries: ServiceEntry[]
}

const getSortKey = (entry: ServiceEntry): string => `${entry.date} ${entry.createdAt} ${entry.id}`

/** Returns a copy of `entries`, newest first. */
export const sortServiceEntries = (entries: readonly ServiceEntry[]): ServiceEntry[] =>
  [...entries].sort((first, second) => compareStrings(getSortKey(second), getSortKey(first)))

/** Groups entries by calendar year. Years and their entries are ordered newest first. */
export const groupServiceEntriesByYear = (entries: readonly ServiceEntry[]): ServiceYear[] => {
  const years = new Map<string, ServiceYear>()
  for (const entry of sortServiceEntries(entries)) {
    const year = entry.date.slice(0, 4)
    const group = years.get(year) ?? { year, totalCents: null, entries: [] }
    group.entries.push(entry)
    if (entry.costCents !== null) group.totalCents = (group.totalCents ?? 0) + entry.costCents
    years.set(year, group)
  }
  return [...years.values()]
}

/** Returns the distinct shops, the most recently used first. */
export const listShops = (entries: readonly ServiceEntry[]): string[] =>
  [...new Set(sortServiceEntries(entries).map((entry) => entry.shop))].filter(Boolean)
