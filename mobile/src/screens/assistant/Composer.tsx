import { Platform, StyleSheet, TextInput } from 'react-native'

import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useTranslate } from '@/context/SettingsContext'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { textStyles } from '@/theme/typography'

const MAX_INPUT_HEIGHT = 132
// When numberOfLines becomes undefined, Android resets it to 1 and draws only one line of the text.
const MAX_LINE_COUNT = Platform.OS === 'android' ? 5 : undefined

interface ComposerProps {
  text: string
  vehicleName: string
  remainingCount?: number
  isEditable: boolean
  onChangeText: (text: string) => void
  /** Absent while the text cannot be sent. */
  onSend?: () => void
}

const Composer = ({
  text,
  vehicleName,
  remainingCount,
  isEditable,
  onChangeText,
  onSend,
}: ComposerProps) => {
  const { colors, isDark } = useTheme()
  const translate = useTranslate()
  const isTextLarge = useIsTextLarge()
  const remainingLabel = remainingCount ? (
    <Text variant="caption" align="right">
      {translate('assistant.remaining', { count: remainingCount })}
    </Text>
  ) : null

  return (
    <>
      {isTextLarge && remainingLabel}
      <Row gap="sm" style={[styles.composer, { backgroundColor: colors.surface }]}>
        <TextInput
          multiline
          numberOfLines={text === '' ? 1 : MAX_LINE_COUNT}
          value={text}
          editable={isEditable}
          onChangeText={onChangeText}
          onSubmitEditing={onSend}
          submitBehavior="submit"
          enterKeyHint="send"
          aria-label={translate('assistant.inputLabel')}
          placeholder={translate('assistant.placeholder', { vehicle: vehicleName })}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: colors.text }]}
        />
        {!isTextLarge && text === '' && remainingLabel}
        <IconButton
          icon="arrow-up"
          container="accent"
          label={translate('assistant.send')}
          isDisabled={!onSend}
          onPress={() => onSend?.()}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  composer: { padding: spacing.xs, paddingLeft: spacing.lg, borderRadius: radius.sheet },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: (MIN_TOUCH_SIZE - textStyles.body.lineHeight) / 2,
  },
})

export default Composer
