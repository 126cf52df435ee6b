import { useMemo } from 'react'

import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import ExportForm from '@/screens/export/ExportForm'
import { useIsHistoryLoaded, useRecord, useRecords, useVehicleRecords } from '@/store/recordHooks'

const ExportScreen = ({ route }: RouteProps<'ExportBuildSheet'>) => {
  const { vehicleId } = route.params
  const translate = useTranslate()
  const isHistoryLoaded = useIsHistoryLoaded()
  const vehicle = useRecord('vehicle', vehicleId)
  const parts = useVehicleRecords('buildPart', vehicleId)
  const serviceEntries = useVehicleRecords('serviceEntry', vehicleId)
  const laps = useVehicleRecords('lap', vehicleId)
  const customTracks = useRecords('track')
  const history = useMemo(
    () => vehicle && { vehicle, parts, serviceEntries, laps, customTracks },
    [vehicle, parts, serviceEntries, laps, customTracks],
  )

  if (!history) {
    return <MissingRecordScreen />
  }
  if (!isHistoryLoaded) {
    return (
      <Screen title={translate('transfer.export.title')}>
        <Skeleton heights={[240, 420]} />
      </Screen>
    )
  }
  return <ExportForm history={history} />
}

export default ExportScreen
