import { useNavigation } from '@react-navigation/native'

import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import { type CartPart, getAddRefusal, incrementCartItem } from '@/domain/cart'
import { useRecordStore } from '@/store/recordHooks'

/** Returns a function that adds one unit, shows a toast, and resolves with whether it succeeded. */
export const useAddToCart = (vehicleId: string) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const store = useRecordStore()
  const { haptics } = usePlatform()
  const { saveRecords } = useRecordActions()

  return async (part: CartPart): Promise<boolean> => {
    // Cart items load after launch. When that fails, so does the write below, which reports it.
    await store.database.loadHistory().catch(() => undefined)
    const items = store.getVehicleRecords('cartItem', vehicleId)
    const refusal = getAddRefusal(items, part)
    if (refusal) {
      showToast({ message: translate(`checkout.cart.refusals.${refusal}`), tone: 'error' })
      return false
    }
    const record = incrementCartItem(items, vehicleId, part)
    const isSaved = await saveRecords([{ type: 'cartItem', record }])
    if (isSaved) {
      haptics.playSuccess()
      showToast({
        message: translate('checkout.cart.added'),
        tone: 'success',
        action: {
          label: translate('checkout.cart.view'),
          onPress: () => navigation.navigate('Cart', { vehicleId }),
        },
      })
    }
    return isSaved
  }
}
