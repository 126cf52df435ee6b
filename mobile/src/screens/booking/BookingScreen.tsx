import { StackActions, useNavigation } from '@react-navigation/native'
import { Linking } from 'react-native'

import Button from '@/components/Button'
import Card from '@/components/Card'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { showToast } from '@/components/toast'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getBookingPhase, isBookingCancellable } from '@/domain/bookings'
import { getVehicleTitle } from '@/domain/vehicle'
import type { RouteProps } from '@/navigation/types'
import BookingSummary from '@/screens/booking/BookingSummary'
import CancelBookingButton from '@/screens/booking/CancelBookingButton'
import { useCurrentTime } from '@/screens/booking/useCurrentTime'
import { SERVICE_TYPE_ICONS } from '@/screens/service/serviceTypeIcons'
import { useRecord } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'

/** The confirmation after a request, and the booking's details from then on. */
const BookingScreen = ({ route }: RouteProps<'Booking'>) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const nowMs = useCurrentTime()
  const refreshControl = useRefreshControl(useSyncNow())
  const booking = useRecord('booking', route.params.bookingId)
  const vehicle = useRecord('vehicle', booking?.vehicleId)
  if (!booking || !vehicle) {
    return <MissingRecordScreen />
  }

  const { vehicleId, serviceType, garagePhone, garageNote } = booking
  const phase = getBookingPhase(booking, nowMs)

  const callGarage = () =>
    Linking.openURL(`tel:${garagePhone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast({ tone: 'error', message: translate('booking.callFailed') }),
    )
  const bookAgain = () =>
    navigation.dispatch(StackActions.replace('BookService', { vehicleId, serviceType }))

  const footer =
    phase === 'requested' || phase === 'confirmed' ? (
      <Button label={translate('common.done')} onPress={navigation.goBack} />
    ) : (
      <Button label={translate('booking.bookAgain')} onPress={bookAgain} />
    )

  return (
    <Screen
      title={translate('booking.detailTitle')}
      refreshControl={refreshControl}
      footer={footer}
    >
      <BookingSummary booking={booking} phase={phase} />
      {garageNote !== '' && (
        <Card>
          <Text variant="label">{translate('booking.garageNote')}</Text>
          <Text selectable>{garageNote}</Text>
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon={SERVICE_TYPE_ICONS[serviceType]}
          title={translate(`common.serviceTypes.${serviceType}`)}
          subtitle={getVehicleTitle(vehicle, locale)}
        />
        <ListRow
          icon="map-marker-outline"
          title={booking.garageName}
          subtitle={`${booking.garageAddress}, ${booking.garageCity}`}
        />
        <ListRow
          icon="phone-outline"
          title={translate('booking.call')}
          subtitle={garagePhone}
          hasChevron
          onPress={callGarage}
        />
      </ListGroup>
      {isBookingCancellable(booking, nowMs) && <CancelBookingButton booking={booking} />}
    </Screen>
  )
}

export default BookingScreen
