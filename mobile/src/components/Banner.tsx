import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { type Tone, TONES } from '@/theme/colors'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface BannerProps {
  message: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

const Banner = ({ message, tone = 'neutral', icon, action }: BannerProps) => {
  const { colors } = useTheme()
  const isTextLarge = useIsTextLarge()
  const contentColor = tone === 'neutral' ? 'textSecondary' : TONES[tone].content
  const defaultIcon = tone === 'error' ? 'alert-circle-outline' : 'information-outline'

  return (
    <Row
      gap={isTextLarge ? 'none' : 'sm'}
      wrap={isTextLarge}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[TONES[tone].container] }]}
    >
      {!isTextLarge && <Icon name={icon ?? defaultIcon} size={20} color={contentColor} />}
      <Text
        variant="secondaryMedium"
        color={contentColor}
        style={[styles.message, isTextLarge && styles.fullWidth]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isTextLarge ? styles.stackedAction : styles.trailingAction]}
        >
          <Text variant="secondaryStrong" color={TONES[tone].content} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: 10 },
  fullWidth: { minWidth: '100%' },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  trailingAction: { alignItems: 'flex-end' },
  stackedAction: { paddingBottom: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
})

export default Banner
