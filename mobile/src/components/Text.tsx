import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { clampToRange } from '@/domain/limits'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/theme'
import { textStyles, type TextVariant } from '@/theme/typography'

// Large variants scale less than body text, but stay larger than it.
const MAX_SCALED_FONT_SIZE = 36
const MULTIPLIER_RANGE = { minimum: 1.3, maximum: 2 }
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
      maxFontSizeMultiplier={clampToRange(
        MAX_SCALED_FONT_SIZE / (variantStyle.fontSize ?? 1),
        MULTIPLIER_RANGE,
      )}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  )
}

export default Text
