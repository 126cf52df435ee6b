import type { Control } from 'react-hook-form'

import FormNumberField from '@/components/form/FormNumberField'
import FormTextField from '@/components/form/FormTextField'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import { createQuantityCodec } from '@/domain/numberCodec'
import type { Track } from '@/domain/records'
import { findDuplicateTrack } from '@/domain/tracks'
import { useRecords } from '@/store/recordHooks'

export type TrackFormValues = Pick<Track, 'name' | 'lengthKm'>

interface TrackFieldsProps {
  control: Control<TrackFormValues>
  trackId: string
}

const TrackFields = ({ control, trackId }: TrackFieldsProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const customTracks = useRecords('track')

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={translate('track.trackName')}
        hint={translate('track.trackNameHint')}
        maxLength={MAX_LENGTHS.trackName}
        autoCapitalize="words"
        isRequired
        validate={(name) =>
          findDuplicateTrack(name, customTracks, trackId) && translate('track.duplicateTrack')
        }
      />
      <FormNumberField
        control={control}
        name="lengthKm"
        label={translate('track.length')}
        labelDetail={translate('common.optional')}
        codec={createQuantityCodec(formatter, 'distance', 3)}
        range={RANGES.trackLengthKm}
      />
    </>
  )
}

export default TrackFields
