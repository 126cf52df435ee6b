import type { Lap, ServiceEntry } from '@/domain/records'
import type { PlannedLap, PlannedServiceEntry } from '@/importers/importPlan'
import { listPastImports } from '@/importers/pastImports'

type LapIdentity = Pick<PlannedLap, 'date' | 'timeMs'>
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

/** Returns the laps of the earlier imports whose times are all in `incoming`. */
const listReimportedLaps = (incoming: readonly PlannedLap[], existing: readonly Lap[]): Lap[] => {
  const incomingTimes = new Set(incoming.map((lap) => lap.timeMs))
  const lapsById = new Map(existing.map((lap) => [lap.id, lap]))
  return listPastImports(existing, [])
    .map(({ recordIds }) => recordIds.flatMap((id) => lapsById.get(id) ?? []))
    .filter((laps) => laps.length > 1 && laps.every((lap) => incomingTimes.has(lap.timeMs)))
    .flat()
}

/**
 * A lap is a duplicate when the car has a lap with its date and time, whatever the track, or when
 * its session was imported before under another date. Each stored lap cancels one incoming lap.
 */
export const findDuplicateLaps = (
  incoming: readonly PlannedLap[],
  existing: readonly Lap[],
): Set<PlannedLap> => {
  const unpaired = new Set<LapIdentity>(existing)
  const sameDay = new Set(pairByKey(incoming, unpaired, (lap) => `${lap.date}|${lap.timeMs}`))
  const redated = pairByKey(
    incoming.filter((lap) => !sameDay.has(lap)),
    new Set<LapIdentity>(listReimportedLaps(incoming, existing).filter((lap) => unpaired.has(lap))),
    (lap) => String(lap.timeMs),
  )
  return new Set([...sameDay, ...redated])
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
