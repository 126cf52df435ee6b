import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getInstallPeriods } from '@/domain/build'
import type { BuildPart } from '@/domain/records'
import { describePartEvent } from '@/screens/build/partTexts'

interface InstallHistoryProps {
  part: BuildPart
}

/** Every install and removal, newest first. */
const InstallHistory = ({ part }: InstallHistoryProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const events = getInstallPeriods(part).flatMap((period) => [
    { state: 'installed' as const, date: period.installedAt, odometerKm: period.installedOdoKm },
    { state: 'removed' as const, date: period.removedAt, odometerKm: period.removedOdoKm },
  ])
  const pastEvents = part.state === 'installed' ? events.slice(0, -1) : events

  if (pastEvents.length === 0) {
    return null
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={translate('build.history')} />
      <ListGroup>
        {pastEvents.reverse().map(({ state, date, odometerKm }, index) => (
          <ListRow
            key={index}
            icon={state === 'installed' ? 'check' : 'tray-arrow-up'}
            title={translate(`parts.states.${state}`)}
            subtitle={describePartEvent(translate, formatter, date, odometerKm)}
          />
        ))}
      </ListGroup>
    </Stack>
  )
}

export default InstallHistory
