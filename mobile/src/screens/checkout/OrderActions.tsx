import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'

import Button from '@/components/Button'
import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useTranslate } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import { useErrorMessage } from '@/lang/useErrorMessage'
import { getOrderKey } from '@/screens/checkout/queryKeys'
import { useCart } from '@/screens/checkout/useCart'
import { useOrderNavigation } from '@/screens/checkout/useOrderNavigation'
import { useReceiveOrder } from '@/screens/checkout/useReceiveOrder'
import { cancelOrder, type Order } from '@/services/orderService'
import { useRecord } from '@/store/recordHooks'

interface OrderActionsProps {
  order: Order
}

const PendingOrderActions = ({ order: { id, approvalUrl } }: OrderActionsProps) => {
  const translate = useTranslate()
  const getErrorMessage = useErrorMessage()
  const requestConfirmation = useConfirmation()
  const queryClient = useQueryClient()
  const client = useApiClient()
  const receiveOrder = useReceiveOrder()
  const { openApprovalPage } = useOrderNavigation()

  const cancellation = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const order = await cancelOrder(client, id)
      // A poll that started earlier would overwrite the result with "pending".
      await queryClient.cancelQueries({ queryKey: getOrderKey(id) })
      await receiveOrder(order)
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  })

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('checkout.order.cancelTitle'),
      message: translate('checkout.order.cancelMessage'),
      confirmLabel: translate('checkout.order.cancel'),
      cancelLabel: translate('checkout.order.keep'),
      isDestructive: true,
    })
    if (isConfirmed) {
      cancellation.mutate()
    }
  }

  return (
    <>
      {approvalUrl && (
        <Button
          icon="open-in-new"
          label={translate('checkout.order.openApproval')}
          onPress={() => openApprovalPage(approvalUrl)}
        />
      )}
      <Button
        variant="secondary"
        label={translate('checkout.order.cancel')}
        isLoading={cancellation.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  )
}

const OrderActions = ({ order }: OrderActionsProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { vehicleId, status } = order
  const vehicle = useRecord('vehicle', vehicleId)
  const cart = useCart(vehicleId)

  if (status === 'pending') {
    return <PendingOrderActions order={order} />
  }
  if (status === 'paid' && vehicle) {
    const openBuildList = () => navigation.navigate('BuildList', { vehicleId })
    return <Button label={translate('checkout.order.viewBuild')} onPress={openBuildList} />
  }
  if (status === 'failed' && cart.count > 0) {
    const openCart = () => navigation.dispatch(StackActions.popTo('Cart', { vehicleId }))
    return <Button label={translate('checkout.order.backToCart')} onPress={openCart} />
  }
  return <Button variant="secondary" label={translate('common.done')} onPress={navigation.goBack} />
}

export default OrderActions
