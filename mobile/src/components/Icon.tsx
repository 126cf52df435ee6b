import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/theme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** A decorative icon. The control that holds it carries the screen-reader label. */
const Icon = ({ name, size = 24, color = 'text' }: IconProps) => {
  const { colors } = useTheme()
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />
}

export default Icon
