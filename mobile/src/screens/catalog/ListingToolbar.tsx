import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Chip from '@/components/Chip'
import OptionSheet from '@/components/OptionSheet'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { CATALOG_SORTS, type CatalogFilter } from '@/domain/catalogFilter'
import { spacing } from '@/theme/metrics'

export type ListingOptions = Pick<CatalogFilter, 'sort' | 'isInStockOnly'>

interface ListingToolbarProps {
  /** Null while it is unknown. */
  partCount: number | null
  options: ListingOptions
  onChange: (options: ListingOptions) => void
}

const ListingToolbar = ({ partCount, options, onChange }: ListingToolbarProps) => {
  const translate = useTranslate()
  const { formatNumber } = useFormatter()
  const [isSortOpen, setIsSortOpen] = useState(false)
  const sortName = translate(`catalog.sorts.${options.sort}`)

  return (
    <Row wrap gap="sm" rowGap="none" justify="space-between" style={styles.toolbar}>
      <Text variant="label" aria-live="polite">
        {partCount !== null &&
          translate('catalog.partCount', { count: partCount, number: formatNumber(partCount) })}
      </Text>
      <Row wrap gap="sm" rowGap="none" style={styles.chips}>
        <Chip
          role="checkbox"
          label={translate('catalog.stock.inStock')}
          isSelected={options.isInStockOnly}
          onPress={() => onChange({ ...options, isInStockOnly: !options.isInStockOnly })}
        />
        <Chip
          icon="swap-vertical"
          label={sortName}
          aria-label={translate('catalog.sortedBy', { name: sortName })}
          onPress={() => setIsSortOpen(true)}
        />
      </Row>
      {isSortOpen && (
        <OptionSheet
          label={translate('catalog.sortBy')}
          options={CATALOG_SORTS.map((sort) => ({
            value: sort,
            label: translate(`catalog.sorts.${sort}`),
          }))}
          value={options.sort}
          onChange={(sort) => onChange({ ...options, sort })}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs },
  chips: { flexShrink: 1 },
})

export default ListingToolbar
