import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface ListItemProps {
  isFirst: boolean
  isLast: boolean
  background?: ColorName
  children: ReactNode
}

/** One slice of a card of rows, so that a virtualized list looks like a ListGroup. */
const ListItem = ({ isFirst, isLast, background = 'surface', children }: ListItemProps) => {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors[background] },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: spacing.md },
})

export default ListItem
