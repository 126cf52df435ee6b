import { StyleSheet } from 'react-native'

import ListGroup from '@/components/ListGroup'
import Row from '@/components/Row'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getCatalogPartName } from '@/domain/catalog'
import PartImage from '@/screens/catalog/PartImage'
import type { Order } from '@/services/orderService'
import { spacing } from '@/theme/metrics'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

interface ItemListProps {
  vehicleName: string
  items: Omit<Order['items'][number], 'sku'>[]
}

/** The read-only lines of a checkout or an order. */
const ItemList = ({ vehicleName, items }: ItemListProps) => {
  const translate = useTranslate()
  const { locale, formatMoney } = useFormatter()

  return (
    <>
      <SectionHeader title={translate('checkout.cart.forVehicle', { vehicle: vehicleName })} />
      <ListGroup>
        {items.map((item) => (
          <Row key={item.partId} accessible style={styles.row}>
            <PartImage part={item} size={48} />
            <Stack gap="none" fill>
              <Text variant="bodyStrong">
                {joinNumbersToUnits(getCatalogPartName(item, locale))}
              </Text>
              <Row gap="xs" justify="space-between" wrap>
                <Text variant="secondary">{`${item.quantity} × ${formatMoney(item.priceCents)}`}</Text>
                <Text variant="figureSmall">{formatMoney(item.priceCents * item.quantity)}</Text>
              </Row>
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </>
  )
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
})

export default ItemList
