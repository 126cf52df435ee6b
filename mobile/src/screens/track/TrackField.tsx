import { useState } from 'react'

import PickerField from '@/components/form/PickerField'
import { useTranslate } from '@/context/SettingsContext'
import { getTrackName } from '@/screens/track/trackLabels'
import TrackPickerModal from '@/screens/track/TrackPickerModal'
import { useTrack } from '@/screens/track/useTrack'

interface TrackFieldProps {
  trackId: string | null
  onChange: (trackId: string) => void
  label?: string
  error?: string
  hint?: string
  /** Shown while `trackId` is null: a track that the caller will create, such as an imported one. */
  pendingName?: string
}

/** Selects a built-in or custom track in a searchable list, which can also create a track. */
const TrackField = ({ trackId, onChange, label, error, hint, pendingName }: TrackFieldProps) => {
  const translate = useTranslate()
  const track = useTrack(trackId)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        label={label ?? translate('track.track')}
        valueText={trackId ? getTrackName(translate, track) : pendingName}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TrackPickerModal
          selectedTrackId={trackId}
          suggestedName={pendingName}
          onClose={() => setIsOpen(false)}
          onSelect={(selectedTrackId) => {
            setIsOpen(false)
            onChange(selectedTrackId)
          }}
        />
      )}
    </>
  )
}

export default TrackField
