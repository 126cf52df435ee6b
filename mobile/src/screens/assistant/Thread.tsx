import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useRef } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import Button from '@/components/Button'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import type { ChatMessage } from '@/domain/chat'
import Answer from '@/screens/assistant/Answer'
import Bubble from '@/screens/assistant/Bubble'
import Question from '@/screens/assistant/Question'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface Exchange {
  key: string
  question: string
  /** Absent while the request is pending. */
  answer?: ChatMessage
}

interface ThreadProps {
  header: ReactElement | null
  /** Oldest first. */
  messages: readonly ChatMessage[]
  pendingQuestion: string | null
  onClear: () => void
}

const Thread = ({ header, messages, pendingQuestion, onClear }: ThreadProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const listRef = useRef<FlashListRef<Exchange>>(null)

  const exchanges = messages.flatMap<Exchange>(({ id, role, text }, index) =>
    role === 'user' ? [{ key: id, question: text, answer: messages[index + 1] }] : [],
  )
  if (pendingQuestion !== null) {
    exchanges.push({ key: 'pending', question: pendingQuestion })
  }
  const lastIndex = exchanges.length - 1
  const lastKey = exchanges.at(-1)?.key

  // An answer can be taller than the screen, so the target is its question, not the list's end.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: lastIndex, animated: true })
  }, [lastIndex, lastKey])

  const renderExchange = ({ item: { question, answer } }: { item: Exchange }) => (
    <Stack style={styles.exchange}>
      <Question text={question} />
      {answer ? (
        <Answer message={answer} />
      ) : (
        <Bubble sender="assistant">
          <Row gap="sm" aria-live="polite">
            <ActivityIndicator color={colors.textSecondary} />
            <Text variant="secondary">{translate('assistant.answering')}</Text>
          </Row>
        </Bubble>
      )}
    </Stack>
  )

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      renderItem={renderExchange}
      keyExtractor={(exchange) => exchange.key}
      initialScrollIndex={lastIndex}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={
        pendingQuestion === null ? (
          <Button variant="text" label={translate('assistant.clear')} onPress={onClear} />
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  exchange: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.sm },
})

export default Thread
