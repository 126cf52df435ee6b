import { getPartName } from '@/domain/build'
import { getToday } from '@/domain/calendarDate'
import type { BuildPart, Draft, InstallPeriod } from '@/domain/records'
import type { Locale } from '@/domain/settings'
import { ATTRIBUTE_KEYS, type AttributeKey } from '@/domain/systems'

export interface PartFormValues
  extends
    InstallPeriod,
    Pick<BuildPart, 'name' | 'system' | 'state' | 'exclusiveGroup' | 'priceCents' | 'notes'> {
  // An empty number field is null, and means no change.
  powerDeltaKw: number | null
  torqueDeltaNm: number | null
  attributeDeltas: Record<AttributeKey, number | null>
  quantity: number | null
}

export const createFormValues = (part: Draft<BuildPart>, locale: Locale): PartFormValues => ({
  name: getPartName(part, locale),
  system: part.system,
  state: part.state,
  exclusiveGroup: part.exclusiveGroup,
  powerDeltaKw: part.powerDeltaKw || null,
  torqueDeltaNm: part.torqueDeltaNm || null,
  attributeDeltas: Object.fromEntries(
    ATTRIBUTE_KEYS.map((attribute) => [attribute, part.attributeDeltas[attribute] ?? null]),
  ) as PartFormValues['attributeDeltas'],
  priceCents: part.priceCents,
  quantity: part.quantity,
  notes: part.notes,
  installedAt:
    part.state === 'planned' || part.state === 'purchased' ? getToday() : part.installedAt,
  installedOdoKm: part.installedOdoKm,
  removedAt: part.removedAt,
  removedOdoKm: part.removedOdoKm,
})

export const applyFormValues = (
  part: Draft<BuildPart>,
  values: PartFormValues,
  locale: Locale,
): Draft<BuildPart> => {
  const name = values.name.trim()
  const isRenamed = name !== getPartName(part, locale)
  const hasBeenInstalled = values.state === 'installed' || values.state === 'removed'

  return {
    ...part,
    ...values,
    name: isRenamed ? name : part.name,
    localizedNames: isRenamed ? null : part.localizedNames,
    powerDeltaKw: values.powerDeltaKw ?? 0,
    torqueDeltaNm: values.torqueDeltaNm ?? 0,
    attributeDeltas: Object.fromEntries(
      Object.entries(values.attributeDeltas).filter(([, delta]) => delta),
    ),
    quantity: values.quantity ?? 1,
    notes: values.notes.trim(),
    installedAt: hasBeenInstalled ? values.installedAt : null,
    installedOdoKm: hasBeenInstalled ? values.installedOdoKm : null,
  }
}
