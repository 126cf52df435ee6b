import Badge from '@/components/Badge'
import { useTranslate } from '@/context/SettingsContext'
import { getStockLevel, type StockLevel } from '@/domain/catalog'
import type { Tone } from '@/theme/colors'

const STOCK_TONES: Record<StockLevel, Tone> = {
  inStock: 'success',
  low: 'warning',
  outOfStock: 'error',
}

interface StockBadgeProps {
  stockQty: number
}

const StockBadge = ({ stockQty }: StockBadgeProps) => {
  const translate = useTranslate()
  const level = getStockLevel(stockQty)
  return (
    <Badge
      label={translate(`catalog.stock.${level}`, { quantity: stockQty })}
      tone={STOCK_TONES[level]}
    />
  )
}

export default StockBadge
