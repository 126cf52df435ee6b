import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { type CatalogPart, getCatalogPartName } from '@/domain/catalog'
import StockBadge from '@/screens/catalog/StockBadge'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

interface PartSummaryProps {
  part: CatalogPart
}

const PartSummary = ({ part }: PartSummaryProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  return (
    <Stack gap="none">
      <Text variant="label">
        {joinLabels([translate(`parts.systems.${part.system}`), part.brand])}
      </Text>
      <Text variant="title" role="heading">
        {joinNumbersToUnits(getCatalogPartName(part, formatter.locale))}
      </Text>
      <Row wrap justify="space-between" gap="sm">
        <Text variant="figureMedium">{formatter.formatMoney(part.priceCents)}</Text>
        <StockBadge stockQty={part.stockQty} />
      </Row>
    </Stack>
  )
}

export default PartSummary
