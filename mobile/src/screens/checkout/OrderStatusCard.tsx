import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { formatOrderDate, getOrderPhase, ORDER_PHASE_STYLES } from '@/screens/checkout/orderText'
import type { Order } from '@/services/orderService'
import { TONES } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { joinLabels } from '@/utils/joinLabels'
import { addEmailBreaks } from '@/utils/lineBreaks'

interface OrderStatusCardProps {
  order: Order
}

const OrderStatusCard = ({ order }: OrderStatusCardProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { colors } = useTheme()
  const { account } = useAccount()
  const phase = getOrderPhase(order)
  const { tone, icon } = ORDER_PHASE_STYLES[phase]

  const getMessage = () => {
    if (phase === 'refunding' || phase === 'refunded') {
      const total = formatter.formatMoney(order.totalCents)
      return translate('checkout.order.refundMessage', { total })
    }
    if (order.failureReason) {
      return translate(`checkout.failures.${order.failureReason}`)
    }
    if (phase === 'paid') {
      return translate('checkout.order.paidMessage', {
        email: addEmailBreaks(account?.email ?? ''),
      })
    }
    if (order.approvalUrl) {
      const time = formatter.formatTime(new Date(order.expiresAt))
      return translate('checkout.order.approvalMessage', { time })
    }
    return translate('checkout.order.pendingMessage')
  }
  const methodName = translate(`checkout.order.methods.${order.paymentMethod}`)

  return (
    <Card>
      <View style={[styles.circle, { backgroundColor: colors[TONES[tone].container] }]}>
        <Icon name={icon} size={36} color={TONES[tone].content} />
      </View>
      <Stack gap="xs" aria-live="polite">
        <Text variant="headline" role="heading" align="center">
          {translate(`checkout.order.headlines.${phase}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {getMessage()}
        </Text>
      </Stack>
      <Text variant="label" align="center">
        {joinLabels([formatOrderDate(order, formatter), methodName])}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.pill },
})

export default OrderStatusCard
