import { CommonActions, useNavigation } from '@react-navigation/native'
import { Linking } from 'react-native'

import { showToast } from '@/components/toast'
import { useTranslate } from '@/context/SettingsContext'

const CHECKOUT_ROUTE_NAMES = ['Cart', 'Checkout']

export const useOrderNavigation = () => {
  const navigation = useNavigation()
  const translate = useTranslate()

  return {
    /** Removes the cart and the checkout from the stack, so Back cannot return to a paid cart. */
    replaceCheckoutWithOrder: (orderId: string) =>
      navigation.dispatch((state) => {
        const routes = [
          ...state.routes.filter(({ name }) => !CHECKOUT_ROUTE_NAMES.includes(name)),
          { key: `OrderDetail-${orderId}`, name: 'OrderDetail', params: { orderId } },
        ]
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
      }),

    openApprovalPage: (approvalUrl: string) =>
      Linking.openURL(approvalUrl).catch(() =>
        showToast({ message: translate('checkout.order.openFailed'), tone: 'error' }),
      ),
  }
}
