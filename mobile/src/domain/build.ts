import type { CalendarDate } from '@/domain/calendarDate'
import type { BuildPart, Draft, InstallPeriod } from '@/domain/records'
import type { Locale } from '@/domain/settings'
import { compareStrings } from '@/domain/text'

/** The fields of a part that decide power, scores and conflicts. */
export type PartEffect = Pick<
  BuildPart,
  | 'id'
  | 'system'
  | 'state'
  | 'powerDeltaKw'
  | 'torqueDeltaNm'
  | 'attributeDeltas'
  | 'exclusiveGroup'
  | 'requiredGroups'
>

/** When a part was installed or removed. */
export interface PartEvent {
  date: CalendarDate
  odometerKm: number | null
}

const EMPTY_INSTALL_PERIOD: InstallPeriod = {
  installedAt: null,
  installedOdoKm: null,
  removedAt: null,
  removedOdoKm: null,
}

/** Returns a planned part with no effect and no price, apart from what `fields` sets. */
export const createPartDraft = (
  fields: Pick<BuildPart, 'id' | 'vehicleId' | 'name' | 'system'> & Partial<BuildPart>,
): Draft<BuildPart> => ({
  catalogPartId: null,
  localizedNames: null,
  state: 'planned',
  powerDeltaKw: 0,
  torqueDeltaNm: 0,
  attributeDeltas: {},
  exclusiveGroup: null,
  requiredGroups: [],
  priceCents: null,
  quantity: 1,
  orderId: null,
  orderNumber: null,
  notes: '',
  ...EMPTY_INSTALL_PERIOD,
  previousInstalls: [],
  createdAt: new Date().toISOString(),
  ...fields,
})

export const getPartName = (
  part: Pick<BuildPart, 'name' | 'localizedNames'>,
  locale: Locale,
): string => part.localizedNames?.[locale] || part.name

export const getInstalledParts = <Part extends PartEffect>(parts: readonly Part[]): Part[] =>
  parts.filter((part) => part.state === 'installed')

/** Returns every period that the part spent on the car, oldest first. */
export const getInstallPeriods = (part: Draft<BuildPart>): InstallPeriod[] => {
  if (part.state === 'planned' || part.state === 'purchased') {
    return part.previousInstalls
  }
  const { installedAt, installedOdoKm, removedAt, removedOdoKm } = part
  return [...part.previousInstalls, { installedAt, installedOdoKm, removedAt, removedOdoKm }]
}

export const markInstalled = (part: Draft<BuildPart>, event: PartEvent): Draft<BuildPart> => ({
  ...part,
  ...EMPTY_INSTALL_PERIOD,
  state: 'installed',
  installedAt: event.date,
  installedOdoKm: event.odometerKm,
  previousInstalls: part.state === 'removed' ? getInstallPeriods(part) : part.previousInstalls,
})

/** An event before the install is moved to the install date, so no period ends before it starts. */
export const markRemoved = (part: Draft<BuildPart>, event: PartEvent): Draft<BuildPart> =>
  part.installedAt !== null && event.date < part.installedAt
    ? { ...part, state: 'removed', removedAt: part.installedAt, removedOdoKm: null }
    : { ...part, state: 'removed', removedAt: event.date, removedOdoKm: event.odometerKm }

/** Returns the installed parts that occupy the candidate's exclusive group. */
export const findConflictingParts = <Part extends PartEffect>(
  candidate: Pick<PartEffect, 'id' | 'exclusiveGroup'>,
  parts: readonly Part[],
): Part[] =>
  getInstalledParts(parts).filter(
    (part) =>
      part.id !== candidate.id &&
      part.exclusiveGroup !== null &&
      part.exclusiveGroup === candidate.exclusiveGroup,
  )

/** Returns the candidate's required groups that no installed part occupies. */
export const findMissingGroups = (
  candidate: Pick<PartEffect, 'requiredGroups'>,
  parts: readonly PartEffect[],
): string[] => {
  const occupiedGroups = new Set(getInstalledParts(parts).map((part) => part.exclusiveGroup))
  return candidate.requiredGroups.filter((group) => !occupiedGroups.has(group))
}

/** Returns the installed parts after each candidate, in order, replaces what it conflicts with. */
export const projectInstalls = (
  parts: readonly PartEffect[],
  candidates: readonly Omit<PartEffect, 'state'>[],
): PartEffect[] => {
  let projectedParts = getInstalledParts(parts)
  for (const candidate of candidates) {
    const replacedParts = findConflictingParts(candidate, projectedParts)
    projectedParts = [
      ...projectedParts.filter((part) => part.id !== candidate.id && !replacedParts.includes(part)),
      { ...candidate, state: 'installed' },
    ]
  }
  return projectedParts
}

/** Projects the purchased parts, then the planned ones. Within a group, the last one wins. */
export const projectPlan = (parts: readonly BuildPart[]): PartEffect[] => {
  const sortedParts = [...parts].sort((first, second) =>
    compareStrings(first.createdAt, second.createdAt),
  )
  return projectInstalls(parts, [
    ...sortedParts.filter((part) => part.state === 'purchased'),
    ...sortedParts.filter((part) => part.state === 'planned'),
  ])
}

const wasInstalledOn = (part: BuildPart, date: CalendarDate): boolean =>
  getInstallPeriods(part).some(({ installedAt, removedAt }) => {
    const hadStarted = installedAt === null || installedAt <= date
    const hadNotEnded = removedAt === null ? part.state === 'installed' : date < removedAt
    return hadStarted && hadNotEnded
  })

/**
 * Returns the parts that were on the car at the end of `date`, with their state set to installed.
 * A part with no install date counts from the beginning.
 */
export const getPartsInstalledOn = (date: CalendarDate, parts: readonly BuildPart[]): BuildPart[] =>
  parts
    .filter((part) => wasInstalledOn(part, date))
    .map((part) => ({ ...part, state: 'installed' }))

export const calculatePartCostCents = (part: BuildPart): number =>
  (part.priceCents ?? 0) * part.quantity

const sumCostCents = (parts: readonly BuildPart[]): number =>
  parts.reduce((sum, part) => sum + calculatePartCostCents(part), 0)

/** Returns the cost of the purchased, installed and removed parts. */
export const calculateInvestedCents = (parts: readonly BuildPart[]): number =>
  sumCostCents(parts.filter((part) => part.state !== 'planned'))

export const calculatePlannedCents = (parts: readonly BuildPart[]): number =>
  sumCostCents(parts.filter((part) => part.state === 'planned'))

const getLatestActivity = (part: BuildPart): string =>
  `${part.removedAt ?? part.installedAt ?? ''} ${part.createdAt}`

/** Returns the parts by their last removal, install or creation, newest first. */
export const sortPartsByRecency = (parts: readonly BuildPart[]): BuildPart[] =>
  [...parts].sort((first, second) =>
    compareStrings(getLatestActivity(second), getLatestActivity(first)),
  )
