import { useState } from 'react'
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import NewTrackForm from '@/screens/track/NewTrackForm'
import TrackSearch from '@/screens/track/TrackSearch'
import { spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface TrackPickerModalProps {
  selectedTrackId: string | null
  suggestedName?: string
  onSelect: (trackId: string) => void
  onClose: () => void
}

const TrackPickerModal = ({
  selectedTrackId,
  suggestedName = '',
  onSelect,
  onClose,
}: TrackPickerModalProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [newTrackName, setNewTrackName] = useState<string | null>(null)
  const isCreating = newTrackName !== null
  const goBack = isCreating ? () => setNewTrackName(null) : onClose

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
      >
        <Row gap="none" style={styles.header}>
          <IconButton
            icon={isCreating ? 'chevron-left' : 'close'}
            label={translate(isCreating ? 'common.back' : 'common.close')}
            onPress={goBack}
          />
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.fill}>
            {translate(isCreating ? 'track.picker.newTrack' : 'track.picker.title')}
          </Text>
        </Row>
        {isCreating ? (
          <NewTrackForm initialName={newTrackName} onCreated={onSelect} />
        ) : (
          <TrackSearch
            selectedTrackId={selectedTrackId}
            onSelect={onSelect}
            onCreate={(query) => setNewTrackName(query || suggestedName)}
          />
        )}
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
})

export default TrackPickerModal
