import { useNavigation } from '@react-navigation/native'

import Button from '@/components/Button'
import { useTranslate } from '@/context/SettingsContext'
import type { CheckoutBlocker } from '@/screens/checkout/useCartQuote'

interface BlockerButtonProps {
  blocker: Exclude<CheckoutBlocker, 'priceChange'>
}

/** Takes the place of the checkout action, and says why that action is unavailable. */
const BlockerButton = ({ blocker }: BlockerButtonProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()

  return (
    <Button
      label={translate(`checkout.blockers.${blocker}`)}
      isDisabled={blocker !== 'signedOut'}
      isLoading={blocker === 'checkingPrices'}
      onPress={() => navigation.navigate('SignIn')}
    />
  )
}

export default BlockerButton
