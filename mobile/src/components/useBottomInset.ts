import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Returns the height of the home bar, or 0 when the tab bar already covers it. */
export const useBottomInset = (): number => {
  const insets = useSafeAreaInsets()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  return hasTabBar ? 0 : insets.bottom
}
