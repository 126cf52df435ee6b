import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import type { SelectionProps } from '@/components/option'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const INSET = 3

const SegmentedControl = <Value,>({ label, options, value, onChange }: SelectionProps<Value>) => {
  const { colors, isDark } = useTheme()
  const isTextLarge = useIsTextLarge()
  const selectedBackground = isDark ? colors.gaugeBaseline : colors.surface

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.control,
        isTextLarge && styles.wrappingControl,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const contentColor = isSelected ? 'text' : 'textSecondary'
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isTextLarge ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedBackground }]}>
              {option.icon && !isTextLarge && (
                <Icon name={option.icon} size={18} color={contentColor} />
              )}
              <Text
                variant="secondaryStrong"
                color={contentColor}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: radius.control },
  wrappingControl: { flexWrap: 'wrap' },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, padding: INSET },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control - INSET,
  },
  label: { flexShrink: 1 },
})

export default SegmentedControl
