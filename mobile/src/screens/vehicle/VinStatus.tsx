import type { UseQueryResult } from '@tanstack/react-query'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Skeleton from '@/components/Skeleton'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getModelLabel } from '@/domain/vehicle'
import { findVinProblem } from '@/domain/vin'
import { useErrorMessage } from '@/lang/useErrorMessage'
import VinLocations from '@/screens/vehicle/VinLocations'
import { getErrorCode } from '@/services/apiError'
import type { DecodedVin } from '@/services/vehicleService'

const FINAL_ERROR_CODES = ['invalid_vin', 'unsupported_make', 'vin_not_decoded']

interface VinStatusProps {
  vin: string
  vinQuery: UseQueryResult<DecodedVin>
  onOpenPickers: () => void
}

/** Explains why the VIN names no car yet, and offers the pickers. */
const VinStatus = ({ vin, vinQuery, onOpenPickers }: VinStatusProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const getErrorMessage = useErrorMessage()
  const { data, error, isFetching, isPaused, refetch } = vinQuery

  if (isFetching) {
    return <Skeleton heights={[190, 36, 52]} />
  }

  const retryAction = { label: translate('common.retry'), onPress: refetch }
  const hasFailed = isPaused || error || data || findVinProblem(vin) === 'checkDigit'

  if (!hasFailed) {
    return <VinLocations />
  }

  return (
    <>
      {isPaused && (
        <Banner tone="warning" icon="cloud-off-outline" message={translate('vehicle.vinOffline')} />
      )}
      {error && !isPaused && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={FINAL_ERROR_CODES.includes(getErrorCode(error)) ? undefined : retryAction}
        />
      )}
      {data && (
        <Banner
          message={translate('vehicle.vinWithoutTrim', {
            year: data.year,
            make: data.make,
            model: getModelLabel(data.model, locale),
          })}
        />
      )}
      <Button
        variant="secondary"
        label={translate('vehicle.useManualTab')}
        onPress={onOpenPickers}
      />
    </>
  )
}

export default VinStatus
