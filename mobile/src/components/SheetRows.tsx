import { View, type ViewProps } from 'react-native'

import ListGroup from '@/components/ListGroup'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { spacing } from '@/theme/metrics'

interface SheetRowsProps extends Omit<ViewProps, 'style'> {
  hasIcons: boolean
}

/** Cancels the padding of its `ListRow` children, so that they align with the sheet's title. */
const SheetRows = ({ hasIcons, children, ...viewProps }: SheetRowsProps) => {
  const isTextLarge = useIsTextLarge()
  const rowPadding = hasIcons && !isTextLarge ? spacing.md : spacing.lg

  return (
    <View style={{ marginHorizontal: -rowPadding }} {...viewProps}>
      <ListGroup>{children}</ListGroup>
    </View>
  )
}

export default SheetRows
