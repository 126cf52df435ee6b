import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Badge from '@/components/Badge'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { CartLine } from '@/domain/cartReview'
import PartImage from '@/screens/catalog/PartImage'
import QuantityStepper from '@/screens/checkout/QuantityStepper'
import { spacing } from '@/theme/metrics'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

interface CartLineCardProps {
  line: CartLine
}

const CartLineCard = ({ line }: CartLineCardProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale, formatMoney } = useFormatter()
  const { saveRecords, deleteWithUndo } = useRecordActions()
  const { item, priceCents, maxQuantity, problem, hasPriceChanged } = line
  const name = item.names[locale]

  const openPart = () =>
    navigation.navigate('PartDetail', { partId: item.partId, vehicleId: item.vehicleId })
  const saveQuantity = (qty: number) =>
    saveRecords([{ type: 'cartItem', record: { ...item, qty } }])
  const removeItem = () =>
    deleteWithUndo([{ type: 'cartItem', id: item.id }], translate('checkout.cart.removed'))

  return (
    <Card style={styles.card}>
      <Touchable onPress={openPart}>
        <Row>
          <PartImage part={item} size={72} />
          <Stack gap="none" fill>
            <Text variant="label">{translate(`parts.systems.${item.system}`)}</Text>
            <Text variant="bodyStrong">{joinNumbersToUnits(name)}</Text>
            <Text variant="secondary">
              {translate('checkout.cart.unitPrice', { price: formatMoney(priceCents) })}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      {(problem || hasPriceChanged) && (
        <Row gap="sm" wrap>
          {problem && (
            <Badge
              tone="error"
              label={translate(`checkout.cart.problems.${problem}`, { stock: maxQuantity })}
            />
          )}
          {hasPriceChanged && (
            <Badge
              tone={priceCents < item.priceCents ? 'success' : 'warning'}
              label={translate('checkout.cart.previousPrice', {
                previous: formatMoney(item.priceCents),
                current: formatMoney(priceCents),
              })}
            />
          )}
        </Row>
      )}
      <Row gap="xs" wrap>
        <QuantityStepper
          partName={name}
          quantity={item.qty}
          maxQuantity={maxQuantity}
          onChange={saveQuantity}
        />
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={translate('checkout.cart.remove', { name })}
          onPress={removeItem}
        />
        <Text variant="figure" align="right" style={styles.amount}>
          {formatMoney(priceCents * item.qty)}
        </Text>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  amount: { flexGrow: 1 },
})

export default CartLineCard
