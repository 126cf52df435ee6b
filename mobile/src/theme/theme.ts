import { createContext, useContext } from 'react'

import { type Colors, darkColors, lightColors } from '@/theme/colors'

export interface Theme {
  isDark: boolean
  colors: Colors
}

export const lightTheme: Theme = { isDark: false, colors: lightColors }
export const darkTheme: Theme = { isDark: true, colors: darkColors }

export const ThemeContext = createContext(lightTheme)

export const useTheme = (): Theme => useContext(ThemeContext)
