import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper'

import { useSettings } from '@/context/SettingsContext'
import { darkTheme, lightTheme, ThemeContext } from '@/theme/theme'

interface ThemeProviderProps {
  children: ReactNode
}

const ThemeProvider = ({ children }: ThemeProviderProps) => {
  const { appearance } = useSettings().settings
  const systemColorScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark'
  const theme = isDark ? darkTheme : lightTheme

  const paperTheme = useMemo(() => {
    const baseTheme = theme.isDark ? MD3DarkTheme : MD3LightTheme
    const colors = { ...baseTheme.colors, primary: theme.colors.accent, backdrop: '#00000080' }
    return { ...baseTheme, colors }
  }, [theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}

export default ThemeProvider
