import Row from '@/components/Row'
import Text from '@/components/Text'
import { useFormatter } from '@/context/SettingsContext'

interface TotalRowProps {
  label: string
  amountCents: number
}

const TotalRow = ({ label, amountCents }: TotalRowProps) => {
  const { formatMoney } = useFormatter()
  return (
    <Row accessible justify="space-between" wrap>
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="figureMedium">{formatMoney(amountCents)}</Text>
    </Row>
  )
}

export default TotalRow
