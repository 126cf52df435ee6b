import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { ColorName } from '@/theme/colors'
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const VARIANTS = {
  primary: { content: 'onAccent', container: 'accent' },
  secondary: { content: 'text', container: 'surfaceVariant' },
  destructive: { content: 'error', container: 'errorContainer' },
  text: { content: 'accentText', container: null },
} satisfies Record<string, { content: ColorName; container: ColorName | null }>

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme()
  const { content, container } = VARIANTS[variant]
  const isTextLarge = useIsTextLarge()
  const contentColor = isDisabled ? 'textSecondary' : content

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isTextLarge && styles.largeTextButton,
        container
          ? { backgroundColor: colors[isDisabled ? 'surfaceVariant' : container] }
          : styles.textButton,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {!isLoading && !isTextLarge && icon && <Icon name={icon} size={22} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  largeTextButton: { paddingVertical: spacing.sm },
  textButton: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
})

export default Button
