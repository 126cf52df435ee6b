import { View, type ViewProps } from 'react-native'

import { spacing } from '@/theme/metrics'

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  /** Takes the remaining space of its parent. */
  fill?: boolean
}

/** Lays its children out from top to bottom. */
const Stack = ({ gap = 'md', fill, style, ...viewProps }: StackProps) => (
  <View
    style={[{ gap: gap === 'none' ? 0 : spacing[gap] }, fill && { flex: 1 }, style]}
    {...viewProps}
  />
)

export default Stack
