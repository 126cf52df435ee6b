import { View, type ViewProps, type ViewStyle } from 'react-native'

import { spacing } from '@/theme/metrics'

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  wrap?: boolean
}

/** Lays its children out from left to right. */
const Row = ({ gap = 'md', align = 'center', justify, wrap, style, ...viewProps }: RowProps) => (
  <View
    style={[
      {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        gap: gap === 'none' ? 0 : spacing[gap],
        alignItems: align,
        justifyContent: justify,
      },
      style,
    ]}
    {...viewProps}
  />
)

export default Row
