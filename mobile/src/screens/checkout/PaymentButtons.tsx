import { useQuery } from '@tanstack/react-query'
import { ActivityIndicator, StyleSheet } from 'react-native'

import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import type { PaymentMethod } from '@/services/orderService'
import { BUTTON_HEIGHT, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface PaymentButtonsProps {
  /** The method of the payment in progress. */
  activeMethod: PaymentMethod | null
  onPay: (method: PaymentMethod) => void
}

const PaymentButtons = ({ activeMethod, onPay }: PaymentButtonsProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()
  const { applePay } = usePlatform()
  const { data: hasApplePay, isPending } = useQuery({
    queryKey: ['applePayAvailability'],
    queryFn: async () => (await applePay?.isAvailable()) ?? false,
    networkMode: 'always',
  })

  if (isPending) {
    return null
  }
  return (
    <>
      {hasApplePay && (
        <Touchable
          aria-label={translate('checkout.payment.applePay')}
          aria-busy={activeMethod === 'apple_pay'}
          disabled={activeMethod !== null}
          onPress={() => onPay('apple_pay')}
          style={[styles.applePayButton, { backgroundColor: colors.text }]}
        >
          {activeMethod === 'apple_pay' ? (
            <ActivityIndicator color={colors.surface} />
          ) : (
            <Icon name="apple" size={22} color="surface" />
          )}
          <Text variant="bodyStrong" color="surface" style={styles.applePayLabel}>
            {translate('checkout.payment.applePay')}
          </Text>
        </Touchable>
      )}
      <Button
        variant={hasApplePay ? 'secondary' : 'primary'}
        icon="calendar-month-outline"
        label={translate('checkout.payment.instalments')}
        isLoading={activeMethod === 'instalments'}
        isDisabled={activeMethod === 'apple_pay'}
        onPress={() => onPay('instalments')}
      />
    </>
  )
}

const styles = StyleSheet.create({
  applePayButton: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  applePayLabel: { flexShrink: 1 },
})

export default PaymentButtons
