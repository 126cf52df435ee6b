import { View, type ViewProps, type ViewStyle } from 'react-native'

import { spacing } from '@/theme/metrics'

type Gap = keyof typeof spacing | 'none'

const getGapSize = (gap: Gap): number => (gap === 'none' ? 0 : spacing[gap])

interface RowProps extends ViewProps {
  gap?: Gap
  /** Between wrapped lines. Defaults to `gap`. */
  rowGap?: Gap
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  wrap?: boolean
}

/** Lays its children out from left to right. */
const Row = ({
  gap = 'md',
  rowGap = gap,
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}: RowProps) => (
  <View
    style={[
      {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        columnGap: getGapSize(gap),
        rowGap: getGapSize(rowGap),
        alignItems: align,
        justifyContent: justify,
      },
      style,
    ]}
    {...viewProps}
  />
)

export default Row
