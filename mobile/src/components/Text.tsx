import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/theme'
import { textStyles, type TextVariant } from '@/theme/typography'

const LARGE_FONT_SIZE = 22
const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label']

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Defaults to `textSecondary` for the secondary, caption and label variants. */
  color?: ColorName
  align?: 'center' | 'right'
}

const Text = ({ variant = 'body', color, align, style, ...textProps }: TextProps) => {
  const { colors } = useTheme()
  const variantStyle = textStyles[variant]
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text')

  return (
    <NativeText
      maxFontSizeMultiplier={(variantStyle.fontSize ?? 0) >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  )
}

export default Text
