import Card from '@/components/Card'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { listTotalLines } from '@/screens/checkout/orderText'
import TotalRow from '@/screens/checkout/TotalRow'
import type { Totals } from '@/services/orderService'

interface TotalsCardProps {
  totals: Totals
  hasTotal?: boolean
}

const TotalsCard = ({ totals, hasTotal = true }: TotalsCardProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  return (
    <Card>
      <Stack gap="sm">
        {listTotalLines(totals, translate, formatter).map(({ label, amountCents }) => (
          <Row key={label} accessible justify="space-between" wrap>
            <Text color="textSecondary">{label}</Text>
            <Text variant="bodyStrong">
              {amountCents ? formatter.formatMoney(amountCents) : translate('checkout.totals.free')}
            </Text>
          </Row>
        ))}
      </Stack>
      {hasTotal && (
        <TotalRow label={translate('checkout.totals.total')} amountCents={totals.totalCents} />
      )}
    </Card>
  )
}

export default TotalsCard
