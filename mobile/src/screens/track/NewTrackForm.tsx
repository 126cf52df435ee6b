import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import TrackFields, { type TrackFormValues } from '@/screens/track/TrackFields'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'
import { createRecordId } from '@/utils/ids'

interface NewTrackFormProps {
  initialName: string
  onCreated: (trackId: string) => void
}

const NewTrackForm = ({ initialName, onCreated }: NewTrackFormProps) => {
  const translate = useTranslate()
  const { saveRecords } = useRecordActions()
  const insets = useSafeAreaInsets()
  const [trackId] = useState(createRecordId)
  // The modal covers the toast of a failed write, so the form repeats the message.
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const { control, handleSubmit } = useForm<TrackFormValues>({
    defaultValues: { name: initialName, lengthKm: null },
  })

  const saveTrack = handleSubmit(async ({ name, lengthKm }) => {
    const record = { id: trackId, name: name.trim(), lengthKm, builtIn: false }
    if (await saveRecords([{ type: 'track', record }])) {
      onCreated(trackId)
    } else {
      setHasSaveFailed(true)
    }
  })

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <TrackFields control={control} trackId={trackId} />
      {hasSaveFailed && <Banner tone="error" message={translate('common.saveFailed')} />}
      <Button label={translate('track.saveTrack')} onPress={saveTrack} style={styles.saveButton} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: PAGE_MARGIN },
  saveButton: { marginTop: 'auto' },
})

export default NewTrackForm
