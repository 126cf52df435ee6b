import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import { screenStyles } from '@/components/Screen'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'

interface WelcomeProps {
  header: ReactNode
  vehicleName: string
  suggestions: string[]
  /** Absent while no question can be sent. */
  onAsk?: (question: string) => void
}

/** The empty thread, with questions to start from. */
const Welcome = ({ header, vehicleName, suggestions, onAsk }: WelcomeProps) => {
  const translate = useTranslate()

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {header}
      <Stack gap="lg" style={[screenStyles.listContent, styles.content]}>
        <Stack gap="sm" style={styles.introduction}>
          <Icon name={FEATURE_ICONS.Assistant} size={40} color="accentText" />
          <Text variant="headline" role="heading" align="center">
            {translate('assistant.welcomeTitle', { vehicle: vehicleName })}
          </Text>
          <Text color="textSecondary" align="center">
            {translate('assistant.welcomeMessage')}
          </Text>
        </Stack>
        {onAsk && (
          <ListGroup>
            {suggestions.map((question) => (
              <ListRow key={question} title={question} hasChevron onPress={() => onAsk(question)} />
            ))}
          </ListGroup>
        )}
      </Stack>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { justifyContent: 'center', paddingTop: spacing.lg },
  introduction: { alignItems: 'center', paddingHorizontal: spacing.sm },
})

export default Welcome
