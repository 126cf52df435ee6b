import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Lap } from '@/domain/records'
import { CONDITION_ICONS } from '@/screens/track/conditionIcons'
import { joinLabels } from '@/utils/joinLabels'

interface LapSetupCardProps {
  lap: Lap
}

const LapSetupCard = ({ lap }: LapSetupCardProps) => {
  const translate = useTranslate()
  const { formatQuantity, formatValue, getUnitSymbol, units } = useFormatter()
  const pressures = lap.pressuresKpa?.map((pressureKpa) => formatValue('pressure', pressureKpa))

  return (
    <ListGroup>
      <ListRow
        icon={CONDITION_ICONS[lap.conditions]}
        title={joinLabels([
          translate(`common.conditions.${lap.conditions}`),
          lap.airTempC !== null && formatQuantity('temperature', lap.airTempC),
        ])}
        subtitle={translate('track.conditions')}
      />
      {lap.tire ? (
        <ListRow icon="tire" title={lap.tire} subtitle={translate('track.tires')} />
      ) : null}
      {pressures && (
        <ListRow
          icon="car-tire-alert"
          title={translate('track.pressureSummary', {
            front: pressures.slice(0, 2).join('\u00A0/\u00A0'),
            rear: pressures.slice(2).join('\u00A0/\u00A0'),
          })}
          subtitle={translate('track.pressureLegend', { unit: getUnitSymbol(units.pressure) })}
        />
      )}
      {lap.notes ? (
        <ListRow icon="note-text-outline" title={translate('common.notes')} subtitle={lap.notes} />
      ) : null}
    </ListGroup>
  )
}

export default LapSetupCard
