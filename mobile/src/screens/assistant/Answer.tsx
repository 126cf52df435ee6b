import { StyleSheet } from 'react-native'

import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { type ChatMessage, splitHighlights } from '@/domain/chat'
import Bubble from '@/screens/assistant/Bubble'
import Recommendation from '@/screens/assistant/Recommendation'
import { FONT_FAMILIES } from '@/theme/typography'

interface AnswerProps {
  message: ChatMessage
}

const Answer = ({ message }: AnswerProps) => {
  const translate = useTranslate()

  return (
    <Stack gap="sm">
      <Bubble sender="assistant">
        {message.text.split('\n\n').map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} selectable>
            {splitHighlights(paragraph, message.highlights).map(({ text, isHighlighted }, index) =>
              isHighlighted ? (
                <Text key={index} style={styles.highlight}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        ))}
        <Text variant="caption">{translate('assistant.answerNote')}</Text>
      </Bubble>
      {message.parts.length > 0 && <Recommendation key={message.id} message={message} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  highlight: { fontFamily: FONT_FAMILIES.semiBold },
})

export default Answer
