import { useNavigation } from '@react-navigation/native'

import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getCatalogPartName } from '@/domain/catalog'
import PartImage from '@/screens/catalog/PartImage'
import { formatOrderDate, getOrderPhase, ORDER_PHASE_STYLES } from '@/screens/checkout/orderText'
import { useOrderVehicleTitle } from '@/screens/checkout/useOrderVehicleTitle'
import type { Order } from '@/services/orderService'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

const MAX_IMAGE_COUNT = 3

interface OrderCardProps {
  order: Order
}

const OrderCard = ({ order }: OrderCardProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const vehicleTitle = useOrderVehicleTitle(order)
  const phase = getOrderPhase(order)

  return (
    <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Card>
        <Stack gap="none">
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="title">
              {translate('checkout.order.title', { number: order.number })}
            </Text>
            <Badge
              tone={ORDER_PHASE_STYLES[phase].tone}
              label={translate(`checkout.order.statuses.${phase}`)}
            />
          </Row>
          <Text variant="secondary">
            {joinLabels([formatOrderDate(order, formatter), vehicleTitle])}
          </Text>
        </Stack>
        <Text numberOfLines={2}>
          {joinLabels(
            order.items.map((item) =>
              joinNumbersToUnits(getCatalogPartName(item, formatter.locale)),
            ),
          )}
        </Text>
        <Row gap="sm" justify="space-between" wrap>
          <Row gap="sm">
            {order.items.slice(0, MAX_IMAGE_COUNT).map((item) => (
              <PartImage key={item.partId} part={item} size={44} />
            ))}
          </Row>
          <Text variant="figure">{formatter.formatMoney(order.totalCents)}</Text>
        </Row>
      </Card>
    </Touchable>
  )
}

export default OrderCard
