import { StyleSheet } from 'react-native'

import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import type { SheetTable } from '@/exporters/buildSheet/types'
import { spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const VISIBLE_ROW_COUNT = 3

interface TablePreviewProps {
  table: SheetTable
}

/** Shows the name and the last column of a table's first rows. */
const TablePreview = ({ table }: TablePreviewProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()
  const rows = table.groups.flatMap((group) => group.rows)
  const nameIndex = table.columns.findIndex((column) => column.style === 'strong')
  const hiddenRowCount = rows.length - VISIBLE_ROW_COUNT

  return (
    <Stack gap="xs" style={[styles.table, { borderTopColor: colors.outline }]}>
      <Row justify="space-between" align="baseline" gap="xs" wrap>
        <Text variant="title">{table.title}</Text>
        <Text variant="caption">{table.summary}</Text>
      </Row>
      {rows.length === 0 && <Text variant="secondary">{table.emptyText}</Text>}
      {rows.slice(0, VISIBLE_ROW_COUNT).map((cells, index) => (
        <Row key={index} align="flex-start">
          <Text variant="secondaryMedium" color="text" style={styles.name}>
            {cells[nameIndex]?.text}
          </Text>
          <Text variant="secondaryStrong">{cells.at(-1)?.text}</Text>
        </Row>
      ))}
      {hiddenRowCount > 0 && (
        <Text variant="caption">
          {translate('transfer.export.moreRows', { count: hiddenRowCount })}
        </Text>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  table: { paddingTop: spacing.md, borderTopWidth: 1 },
  name: { flex: 1 },
})

export default TablePreview
