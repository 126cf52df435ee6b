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
  /** Prefills the name of a custom track, for example from an imported file. */
  suggestedName?: string
}

/** Selects a built-in or custom track in a searchable list, which can also create a track. */
const TrackField = ({ trackId, onChange, label, error, suggestedName }: TrackFieldProps) => {
  const translate = useTranslate()
  const track = useTrack(trackId)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        label={label ?? translate('track.track')}
        valueText={trackId ? getTrackName(translate, track) : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TrackPickerModal
          selectedTrackId={trackId}
          suggestedName={suggestedName}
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
