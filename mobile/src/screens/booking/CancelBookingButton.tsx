import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'

import Button from '@/components/Button'
import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import { formatSlot } from '@/domain/bookingSlots'
import type { Booking } from '@/domain/records'
import { useErrorMessage } from '@/lang/useErrorMessage'
import { cancelBooking } from '@/services/bookingService'
import { useRecordStore } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { useIsOnline } from '@/utils/connectivity'

interface CancelBookingButtonProps {
  booking: Booking
}

const CancelBookingButton = ({ booking }: CancelBookingButtonProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const getErrorMessage = useErrorMessage()
  const requestConfirmation = useConfirmation()
  const client = useApiClient()
  const store = useRecordStore()
  const syncNow = useSyncNow()
  const isOnline = useIsOnline()
  const { account } = useAccount()

  const cancellation = useMutation({
    networkMode: 'always',
    mutationFn: async () => store.saveRecord('booking', await cancelBooking(client, booking.id)),
    onError: (error) => {
      showToast({ tone: 'error', message: getErrorMessage(error) })
      // The status can have changed on the server.
      void syncNow()
    },
  })

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('booking.cancel.title'),
      message: translate('booking.cancel.message', {
        garage: booking.garageName,
        slot: formatSlot(booking.localSlotStart, formatter),
      }),
      confirmLabel: translate('booking.cancel.confirm'),
      cancelLabel: translate('booking.cancel.keep'),
      isDestructive: true,
    })
    if (isConfirmed) {
      cancellation.mutate()
    }
  }

  return isOnline && !account ? (
    <Button
      variant="secondary"
      label={translate('booking.cancel.needsSignIn')}
      onPress={() => navigation.navigate('SignIn')}
    />
  ) : (
    <Button
      variant="destructive"
      label={translate(isOnline ? 'booking.cancel.action' : 'booking.cancel.needsConnection')}
      isDisabled={!isOnline}
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  )
}

export default CancelBookingButton
