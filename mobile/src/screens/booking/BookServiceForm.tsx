import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Screen, { useListContentStyle } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import { usePlatform } from '@/context/PlatformContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { sortGaragesByLastRequest } from '@/domain/bookings'
import type { ServiceType, Vehicle } from '@/domain/records'
import { isReminderDue } from '@/domain/reminders'
import { getVehicleTitle } from '@/domain/vehicle'
import { useErrorMessage } from '@/lang/useErrorMessage'
import GarageCard from '@/screens/booking/GarageCard'
import GarageListPlaceholder from '@/screens/booking/GarageListPlaceholder'
import ServiceTypePicker from '@/screens/booking/ServiceTypePicker'
import { useBookingRequest } from '@/screens/booking/useBookingRequest'
import { useExpandableList } from '@/screens/booking/useExpandableList'
import { useGarages } from '@/screens/booking/useGarages'
import { useReminders } from '@/screens/service/useReminders'
import { isTransientError } from '@/services/apiError'
import type { PartnerGarage } from '@/services/bookingService'
import { useRecords } from '@/store/recordHooks'
import { spacing } from '@/theme/metrics'
import { useIsOnline } from '@/utils/connectivity'

const FALLBACK_SERVICE_TYPE: ServiceType = 'inspection'

interface BookServiceFormProps {
  vehicle: Vehicle
  initialServiceType: ServiceType | undefined
}

const BookServiceForm = ({ vehicle, initialServiceType }: BookServiceFormProps) => {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const listContentStyle = useListContentStyle()
  const getErrorMessage = useErrorMessage()
  const { haptics } = usePlatform()
  const isOnline = useIsOnline()
  const { account } = useAccount()

  const dueTypes = useReminders(vehicle)
    .filter(isReminderDue)
    .map(({ type }) => type)
  const [chosenServiceType, setChosenServiceType] = useState(initialServiceType)
  const serviceType = chosenServiceType ?? dueTypes[0] ?? FALLBACK_SERVICE_TYPE

  const garagesQuery = useGarages()
  const garages = sortGaragesByLastRequest(garagesQuery.data ?? [], useRecords('booking'))
  const { isExpanded, toggleItem, listProps } = useExpandableList<PartnerGarage>()
  const refreshControl = useRefreshControl(async () => isOnline && garagesQuery.refetch())

  const { requestSlot, pendingSelection, failure, booking } = useBookingRequest(vehicle.id)
  const bookingId = booking?.id
  useEffect(() => {
    if (bookingId && isFocused) {
      haptics.playSuccess()
      navigation.dispatch(StackActions.replace('Booking', { bookingId }))
    }
  }, [bookingId, isFocused, haptics, navigation])

  const renderNotice = () => {
    if (garages.length === 0) {
      return null
    }
    if (!isOnline) {
      const message = translate('booking.needsConnection')
      return <Banner tone="warning" icon="cloud-off-outline" message={message} />
    }
    if (failure) {
      const retry = {
        label: translate('common.retry'),
        onPress: () => requestSlot({ ...failure.selection, serviceType }),
      }
      return (
        <Banner
          tone="error"
          message={getErrorMessage(failure.error)}
          action={isTransientError(failure.error) ? retry : undefined}
        />
      )
    }
    return account ? null : (
      <Banner icon="account-outline" message={translate('booking.signInHint')} />
    )
  }

  return (
    <Screen title={translate('booking.title')} isScrollable={false} footer={renderNotice()}>
      <FlatList
        {...listProps}
        data={garages}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        contentContainerStyle={[listContentStyle, styles.list]}
        ListHeaderComponent={
          <Stack gap="xs">
            <ServiceTypePicker
              vehicleTitle={getVehicleTitle(vehicle, locale)}
              dueTypes={dueTypes}
              value={serviceType}
              onChange={setChosenServiceType}
            />
            <SectionHeader title={translate('booking.partnerGarages')} />
          </Stack>
        }
        ListEmptyComponent={<GarageListPlaceholder query={garagesQuery} />}
        renderItem={({ item: garage }) => (
          <GarageCard
            garage={garage}
            isExpanded={isExpanded(garage)}
            onToggle={() => toggleItem(garage)}
            pendingSlot={
              pendingSelection?.garageId === garage.id ? pendingSelection.slotStart : undefined
            }
            isDisabled={!isOnline || pendingSelection !== undefined || booking !== undefined}
            onSelect={(slotStart) => requestSlot({ garageId: garage.id, slotStart, serviceType })}
          />
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
})

export default BookServiceForm
