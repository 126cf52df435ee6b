import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { useSettings } from '@/context/SettingsContext'
import { darkTheme, lightTheme, ThemeContext } from '@/theme/theme'

interface ThemeProviderProps {
  children: ReactNode
}

const ThemeProvider = ({ children }: ThemeProviderProps) => {
  const { appearance } = useSettings().settings
  const systemColorScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark'

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}

export default ThemeProvider
