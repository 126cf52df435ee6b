import Banner from '@/components/Banner'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { findConflictingParts, findMissingGroups, getPartName } from '@/domain/build'
import type { BuildPart } from '@/domain/records'
import { getPartGroupLabel } from '@/lang/partLabels'
import { useVehicleRecords } from '@/store/recordHooks'

interface PartNoticesProps {
  part: BuildPart
}

/** Names what the part replaces, and the prerequisites that are not installed. */
const PartNotices = ({ part }: PartNoticesProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const parts = useVehicleRecords('buildPart', part.vehicleId)
  const names = findConflictingParts(part, parts).map((other) => getPartName(other, locale))
  const groups = findMissingGroups(part, parts).map((group) => getPartGroupLabel(translate, group))

  return (
    <>
      {names.length > 0 && (
        <Banner
          icon="swap-horizontal"
          message={translate('build.replaces', { names: names.join(', ') })}
        />
      )}
      {groups.length > 0 && (
        <Banner
          tone="warning"
          message={translate('build.requires', { groups: groups.join(', ') })}
        />
      )}
    </>
  )
}

export default PartNotices
