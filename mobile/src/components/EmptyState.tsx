import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Icon, { type IconName } from '@/components/Icon'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsLayoutNarrow } from '@/components/useIsLayoutNarrow'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface Action {
  label: string
  onPress: () => void
}

interface EmptyStateProps {
  title: string
  message: string
  icon?: IconName
  /** Takes the place of the icon. */
  illustration?: ReactNode
  action?: Action
  secondaryAction?: Action
}

const EmptyState = ({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps) => {
  const { colors } = useTheme()
  // The smaller picture and margins keep the action on the first screen.
  const isNarrow = useIsLayoutNarrow()

  return (
    <Stack
      gap={isNarrow ? 'lg' : 'xl'}
      style={[styles.container, !isNarrow && styles.insetContainer]}
    >
      {illustration}
      {icon && (
        <View
          style={[
            styles.outerCircle,
            { backgroundColor: colors.surfaceVariant, padding: isNarrow ? spacing.sm : spacing.lg },
          ]}
        >
          <View
            style={[
              styles.innerCircle,
              { backgroundColor: colors.surface, padding: isNarrow ? spacing.md : spacing.xl },
            ]}
          >
            <Icon name={icon} size={isNarrow ? 36 : 44} color="accentText" />
          </View>
        </View>
      )}
      <Stack gap="sm">
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      <Stack gap="sm">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  insetContainer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  outerCircle: { alignSelf: 'center', borderRadius: radius.pill },
  innerCircle: { borderRadius: radius.pill },
})

export default EmptyState
