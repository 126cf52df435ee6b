import { StackActions, useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'

import Button from '@/components/Button'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import TrackFields, { type TrackFormValues } from '@/screens/track/TrackFields'
import { useRecord, useRecords } from '@/store/recordHooks'

/** This screen and the Track Detail that opened it. */
const TRACK_SCREEN_COUNT = 2

const EditTrackScreen = ({ route }: RouteProps<'EditTrack'>) => {
  const { trackId } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const { saveRecords, deleteWithUndo } = useRecordActions()
  const track = useRecord('track', trackId)
  const hasLaps = useRecords('lap').some((lap) => lap.trackId === trackId)
  const { control, handleSubmit, formState } = useForm<TrackFormValues>({
    defaultValues: { name: track?.name ?? '', lengthKm: track?.lengthKm ?? null },
  })
  const leaveForm = useDiscardGuard(formState.isDirty && track !== undefined)

  if (!track) {
    return <MissingRecordScreen />
  }

  const saveTrack = handleSubmit(async ({ name, lengthKm }) => {
    if (await saveRecords([{ type: 'track', record: { ...track, name: name.trim(), lengthKm } }])) {
      leaveForm()
    }
  })

  const deleteTrack = () =>
    leaveForm(() => {
      navigation.dispatch(StackActions.pop(TRACK_SCREEN_COUNT))
      deleteWithUndo([{ type: 'track', id: trackId }], translate('track.trackDeleted'))
    })

  return (
    <Screen
      title={translate('track.editTrack')}
      footer={<Button label={translate('track.saveTrack')} onPress={saveTrack} />}
    >
      <TrackFields control={control} trackId={trackId} />
      <Button
        variant="destructive"
        label={translate('track.deleteTrack')}
        isDisabled={hasLaps}
        onPress={deleteTrack}
      />
      {hasLaps && (
        <Text variant="caption" align="center">
          {translate('track.trackHasLaps')}
        </Text>
      )}
    </Screen>
  )
}

export default EditTrackScreen
