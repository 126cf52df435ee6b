import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native'
import { useMemo, useState } from 'react'

import { useSettings } from '@/context/SettingsContext'
import { rootStack } from '@/navigation/rootStack'
import { useTheme } from '@/theme/theme'

const Navigation = createStaticNavigation(rootStack)

interface AppNavigationProps {
  onReady: () => void
}

const AppNavigation = ({ onReady }: AppNavigationProps) => {
  const { colors, isDark } = useTheme()
  const { hasCompletedOnboarding } = useSettings().settings
  const [initialState] = useState({
    routes: [{ name: hasCompletedOnboarding ? 'Tabs' : 'Onboarding' }],
  })

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [colors, isDark])

  return <Navigation initialState={initialState} theme={navigationTheme} onReady={onReady} />
}

export default AppNavigation
