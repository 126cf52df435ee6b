import type { Lap, ServiceEntry } from '@/domain/records'
import type { PlannedLap, PlannedServiceEntry } from '@/importers/importPlan'

type EntryIdentity = Pick<
  PlannedServiceEntry,
  'date' | 'type' | 'costCents' | 'odometerKm' | 'notes'
>

/** Pairs records with equal keys, one to one, and removes the paired items from `unpaired`. */
const pairByKey = <Item, Incoming extends Item>(
  incoming: readonly Incoming[],
  unpaired: Set<Item>,
  getKey: (item: Item) => string,
): Incoming[] => {
  const itemsByKey = new Map<string, Item[]>()
  for (const item of unpaired) {
    const items = itemsByKey.get(getKey(item)) ?? []
    items.push(item)
    itemsByKey.set(getKey(item), items)
  }
  return incoming.filter((record) => {
    const item = itemsByKey.get(getKey(record))?.pop()
    return item !== undefined && unpaired.delete(item)
  })
}

/** Two equal laps in a file are both kept; each stored lap cancels only one of them. */
export const findDuplicateLaps = (
  incoming: readonly PlannedLap[],
  existing: readonly Lap[],
): Set<PlannedLap> => {
  const getTrackId = (lap: Lap | PlannedLap) => {
    const target = 'trackTarget' in lap ? lap.trackTarget : lap
    return target && 'trackId' in target ? target.trackId : ''
  }
  const getKey = (lap: Lap | PlannedLap) => [getTrackId(lap), lap.date, lap.timeMs].join('|')
  return new Set(pairByKey(incoming, new Set<Lap | PlannedLap>(existing), getKey))
}

/** The preview can assign `other` or `repair` to an entry that has no type. */
const getNamedType = ({ type }: EntryIdentity) =>
  type === 'other' || type === 'repair' ? null : type

/**
 * An entry is a duplicate when it was imported before, whatever unit or type was then chosen, or
 * when an entry with other notes has the same date, type, cost and reading.
 */
export const findDuplicateEntries = (
  incoming: readonly PlannedServiceEntry[],
  existing: readonly ServiceEntry[],
): Set<PlannedServiceEntry> => {
  const unpaired = new Set<EntryIdentity>(existing)
  const reimported = new Set(
    pairByKey(incoming, unpaired, (entry) =>
      [entry.date, entry.costCents, entry.notes || getNamedType(entry)].join('|'),
    ),
  )
  const retyped = pairByKey(
    incoming.filter((entry) => !reimported.has(entry) && (entry.costCents || !entry.notes)),
    unpaired,
    (entry) => [entry.date, entry.costCents, entry.type ?? 'other', entry.odometerKm].join('|'),
  )
  return new Set([...reimported, ...retyped])
}
