import createIconSet from '@expo/vector-icons/createIconSet'

import type { ColorName } from '@/theme/colors'
import type { ICON_NAMES } from '@/theme/iconNames'
import { useTheme } from '@/theme/theme'

import iconGlyphs from '../../assets/generated/iconGlyphs.json'

export type IconName = (typeof ICON_NAMES)[number]

const IconSet = createIconSet(
  iconGlyphs,
  'RennbuchIcons',
  require('../../assets/generated/icons.ttf'),
)

export const ICON_FONT_ASSETS = IconSet.font

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** A decorative icon. The control that holds it carries the screen-reader label. */
const Icon = ({ name, size = 24, color = 'text' }: IconProps) => {
  const { colors } = useTheme()
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />
}

export default Icon
