import { StyleSheet } from 'react-native'

import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface QuantityStepperProps {
  partName: string
  quantity: number
  maxQuantity: number
  onChange: (quantity: number) => void
}

const QuantityStepper = ({ partName, quantity, maxQuantity, onChange }: QuantityStepperProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()

  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="minus"
        label={translate('checkout.cart.decrease', { name: partName })}
        isDisabled={quantity <= 1 || maxQuantity === 0}
        onPress={() => onChange(Math.min(quantity - 1, maxQuantity))}
      />
      <Text
        variant="figureSmall"
        align="center"
        aria-label={translate('checkout.cart.quantity', { quantity })}
        aria-live="polite"
        style={styles.quantity}
      >
        {quantity}
      </Text>
      <IconButton
        icon="plus"
        label={translate('checkout.cart.increase', { name: partName })}
        isDisabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.control },
  quantity: { minWidth: 24 },
})

export default QuantityStepper
