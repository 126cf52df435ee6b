import { ActivityIndicator, StyleSheet } from 'react-native'

import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter } from '@/context/SettingsContext'
import { formatSlot, formatSlotTime, type LocalSlotStart } from '@/domain/bookingSlots'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface SlotButtonProps {
  slot: LocalSlotStart
  isPending: boolean
  isDisabled: boolean
  onPress: () => void
}

const SlotButton = ({ slot, isPending, isDisabled, onPress }: SlotButtonProps) => {
  const { colors } = useTheme()
  const formatter = useFormatter()

  return (
    <Touchable
      aria-label={formatSlot(slot, formatter)}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: isPending ? colors.accent : colors.surfaceVariant },
        isDisabled && !isPending && styles.disabled,
      ]}
    >
      <Text variant="secondaryStrong" style={isPending && styles.hidden}>
        {formatSlotTime(slot, formatter)}
      </Text>
      {isPending && <ActivityIndicator color={colors.onAccent} style={StyleSheet.absoluteFill} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '31%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.5 },
  hidden: { opacity: 0 },
})

export default SlotButton
