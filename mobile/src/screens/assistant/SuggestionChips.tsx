import { ScrollView, StyleSheet } from 'react-native'

import Chip from '@/components/Chip'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'

interface SuggestionChipsProps {
  suggestions: string[]
  onAsk: (question: string) => void
}

const SuggestionChips = ({ suggestions, onAsk }: SuggestionChipsProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={styles.chips}
  >
    {suggestions.map((question) => (
      <Chip key={question} label={question} onPress={() => onAsk(question)} />
    ))}
  </ScrollView>
)

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
})

export default SuggestionChips
