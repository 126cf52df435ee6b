import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ChatMessage } from '@/domain/chat'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const TAIL_RADIUS = 4

interface BubbleProps {
  sender: ChatMessage['role']
  children: ReactNode
}

const Bubble = ({ sender, children }: BubbleProps) => {
  const { colors } = useTheme()
  const backgroundColor = sender === 'user' ? colors.text : colors.surface

  return <View style={[styles.bubble, styles[sender], { backgroundColor }]}>{children}</View>
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  user: { alignSelf: 'flex-end', maxWidth: '82%', borderBottomRightRadius: TAIL_RADIUS },
  assistant: { alignSelf: 'flex-start', maxWidth: '100%', borderBottomLeftRadius: TAIL_RADIUS },
})

export default Bubble
