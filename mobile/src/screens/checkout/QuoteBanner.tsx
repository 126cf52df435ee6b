import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import type { CheckoutBlocker } from '@/screens/checkout/useCartQuote'

interface QuoteBannerProps {
  blocker: CheckoutBlocker | null
  onRetry: () => void
}

/** Says why the displayed prices are not confirmed. */
const QuoteBanner = ({ blocker, onRetry }: QuoteBannerProps) => {
  const translate = useTranslate()

  if (blocker === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={translate('checkout.cart.offline')}
      />
    )
  }
  if (blocker === 'pricesUnchecked') {
    const action = { label: translate('common.retry'), onPress: onRetry }
    return (
      <Banner tone="error" message={translate('checkout.cart.refreshFailed')} action={action} />
    )
  }
  return null
}

export default QuoteBanner
