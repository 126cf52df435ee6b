import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/theme/theme'

/** Returns a list's `refreshControl`, which spins until `refresh` settles. */
export const useRefreshControl = (
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> => {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  const handleRefresh = async () => {
    setIsRefreshing(true)
    try {
      await refresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
