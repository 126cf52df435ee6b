import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import Touchable, { type TouchableProps } from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const COMPACT_LABEL_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'onLayout'> {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: IconName
  trailingIcon?: IconName
  /** Keeps the label on one line and near its default size, as a header needs. */
  isCompact?: boolean
}

const Chip = ({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  isCompact = false,
  role = 'button',
  ...touchableProps
}: ChipProps) => {
  const { colors } = useTheme()
  const isTextLarge = useIsTextLarge()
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
          isCompact && styles.compactChip,
          isSelected
            ? { backgroundColor: colors.text, borderColor: colors.text }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        {icon && !isTextLarge && <Icon name={icon} size={18} color={contentColor} />}
        <Text
          variant="secondaryMedium"
          color={contentColor}
          style={styles.label}
          {...(isCompact && COMPACT_LABEL_PROPS)}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  compactChip: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  label: { flexShrink: 1 },
})

export default Chip
