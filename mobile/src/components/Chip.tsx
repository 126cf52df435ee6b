import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import Touchable, { type TouchableProps } from '@/components/Touchable'
import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'onLayout'> {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: IconName
  trailingIcon?: IconName
  maxFontScale?: number
}

const Chip = ({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  maxFontScale = CONTROL_MAX_FONT_SCALE,
  role = 'button',
  ...touchableProps
}: ChipProps) => {
  const { colors } = useTheme()
  const contentColor = isSelected ? 'background' : 'text'

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-selected={role === 'button' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.text, borderColor: colors.text }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <Text
          variant="secondaryMedium"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
})

export default Chip
