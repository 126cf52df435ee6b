import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { useCart } from '@/screens/checkout/useCart'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const MAX_DISPLAYED_COUNT = 99

interface CartButtonProps {
  vehicleId: string
}

const CartButton = ({ vehicleId }: CartButtonProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { colors } = useTheme()
  const { count } = useCart(vehicleId)

  return (
    <View>
      <IconButton
        icon="cart-outline"
        label={translate('checkout.cart.open', { count })}
        onPress={() => navigation.navigate('Cart', { vehicleId })}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="captionStrong" color="onAccent" align="center" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 4,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
})

export default CartButton
