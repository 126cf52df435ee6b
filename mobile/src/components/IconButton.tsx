import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Touchable from '@/components/Touchable'
import type { ColorName } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorName
  /** Draws a circle behind the icon. */
  container?: 'accent' | 'surfaceVariant'
  isDisabled?: boolean
}

const IconButton = ({ icon, label, onPress, color, container, isDisabled }: IconButtonProps) => {
  const { colors } = useTheme()
  const containerColor = container && isDisabled ? 'surfaceVariant' : container

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        containerColor && { backgroundColor: colors[containerColor] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={containerColor === 'accent' ? 'onAccent' : color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.45 },
})

export default IconButton
