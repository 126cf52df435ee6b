import Badge from '@/components/Badge'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Row from '@/components/Row'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Statistic from '@/components/Statistic'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import type { CalendarDate } from '@/domain/calendarDate'
import { compareBuildSince } from '@/domain/lapBuild'
import type { BuildPart, Vehicle } from '@/domain/records'
import { useVehicleRecords } from '@/store/recordHooks'
import { SYSTEM_ICONS } from '@/theme/icons'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

interface LapBuildSectionProps {
  vehicle: Vehicle
  date: CalendarDate
}

/** Shows the power and parts that the car had on `date`, and what has changed since. */
const LapBuildSection = ({ vehicle, date }: LapBuildSectionProps) => {
  const translate = useTranslate()
  const { formatQuantity, formatQuantityDelta, locale } = useFormatter()
  const allParts = useVehicleRecords('buildPart', vehicle.id)
  const { parts, power, currentPower, partsAddedSince, partsRemovedSince } = compareBuildSince(
    date,
    vehicle,
    allParts,
  )

  const renderFigure = (quantity: 'power' | 'torque', value: number, currentValue: number) => (
    <Stack gap="none" fill>
      <Statistic
        label={translate(`common.${quantity}`)}
        value={formatQuantity(quantity, value)}
        variant="figureMedium"
      />
      {currentValue !== value && (
        <Text variant="secondary">
          {translate('track.build.today', { value: formatQuantity(quantity, currentValue) })}
        </Text>
      )}
    </Stack>
  )

  const renderPart = (part: BuildPart, change?: 'added' | 'removed') => (
    <ListRow
      key={part.id}
      icon={SYSTEM_ICONS[part.system]}
      title={joinNumbersToUnits(getPartName(part, locale))}
      subtitle={joinLabels([
        translate(`parts.systems.${part.system}`),
        part.powerDeltaKw !== 0 && formatQuantityDelta('power', part.powerDeltaKw),
      ])}
      detail={
        change && (
          <Badge
            label={translate(`track.build.${change}`)}
            tone={change === 'added' ? 'success' : 'neutral'}
          />
        )
      }
    />
  )

  return (
    <>
      <SectionHeader
        title={translate('track.build.title')}
        detail={
          parts.length > 0
            ? translate('garage.partCount', { count: parts.length })
            : translate('garage.stock')
        }
      />
      <Card>
        <Row align="flex-start">
          {renderFigure('power', power.powerKw, currentPower.powerKw)}
          {renderFigure('torque', power.torqueNm, currentPower.torqueNm)}
        </Row>
      </Card>
      {parts.length > 0 && <ListGroup>{parts.map((part) => renderPart(part))}</ListGroup>}
      {partsAddedSince.length + partsRemovedSince.length > 0 ? (
        <>
          <SectionHeader title={translate('track.build.changedSince')} />
          <ListGroup>
            {partsAddedSince.map((part) => renderPart(part, 'added'))}
            {partsRemovedSince.map((part) => renderPart(part, 'removed'))}
          </ListGroup>
        </>
      ) : (
        <Banner icon="check" message={translate('track.build.unchanged')} />
      )}
    </>
  )
}

export default LapBuildSection
