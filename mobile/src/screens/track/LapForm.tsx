import { useMemo } from 'react'
import { Controller } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import Button from '@/components/Button'
import DateField from '@/components/form/DateField'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import FormOptionField from '@/components/form/FormOptionField'
import FormTextField from '@/components/form/FormTextField'
import SuggestedTextField from '@/components/form/SuggestedTextField'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { listTires } from '@/domain/lapList'
import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import { createQuantityCodec } from '@/domain/numberCodec'
import { TRACK_CONDITIONS } from '@/domain/records'
import { CONDITION_ICONS } from '@/screens/track/conditionIcons'
import LapTimeField from '@/screens/track/LapTimeField'
import PressureFields from '@/screens/track/PressureFields'
import TrackField from '@/screens/track/TrackField'
import { type LapFormOptions, useLapForm } from '@/screens/track/useLapForm'

const LapForm = (props: LapFormOptions) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const {
    form,
    vehicleLaps,
    bestTimeMs,
    isComplete,
    changeDate,
    close,
    saveAndClose,
    saveAndAddAnother,
  } = useLapForm(props)
  const { control } = form
  const tires = useMemo(() => listTires(vehicleLaps), [vehicleLaps])
  const isTextLarge = useIsTextLarge()
  const isNewLap = !props.lap

  return (
    <Screen
      title={translate(isNewLap ? 'track.addLap' : 'track.editLap')}
      footer={
        <Row gap="sm" align="stretch" style={isTextLarge && styles.stackedButtons}>
          {isNewLap && (
            <Button
              variant="secondary"
              label={translate('track.saveAndAddAnother')}
              onPress={saveAndAddAnother}
              style={!isTextLarge && styles.secondaryButton}
            />
          )}
          <Button
            label={translate(isComplete ? 'common.done' : 'common.save')}
            onPress={isComplete ? close : saveAndClose}
            style={!isTextLarge && styles.saveButton}
          />
        </Row>
      }
    >
      <LapTimeField control={control} bestTimeMs={bestTimeMs} autoFocus={isNewLap} />
      <Controller
        control={control}
        name="trackId"
        rules={{ required: translate('track.trackRequired') }}
        render={({ field, fieldState }) => (
          <TrackField
            trackId={field.value || null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FieldRow weights={[3, 2]}>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField label={translate('common.date')} value={field.value} onChange={changeDate} />
          )}
        />
        <FormNumberField
          control={control}
          name="airTempC"
          label={translate('track.airTemperature')}
          codec={createQuantityCodec(formatter, 'temperature', 1)}
          range={RANGES.airTempC}
        />
      </FieldRow>
      <FormOptionField
        control={control}
        name="conditions"
        variant="segments"
        label={translate('track.conditions')}
        options={TRACK_CONDITIONS.map((value) => ({
          value,
          label: translate(`common.conditions.${value}`),
          icon: CONDITION_ICONS[value],
        }))}
      />
      <SuggestedTextField
        control={control}
        name="tire"
        label={translate('track.tires')}
        placeholder={translate('track.tirePlaceholder')}
        maxLength={MAX_LENGTHS.tire}
        suggestions={tires}
      />
      <PressureFields form={form} />
      <FormTextField
        control={control}
        name="notes"
        label={translate('common.notes')}
        maxLength={MAX_LENGTHS.notes}
        multiline
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  secondaryButton: { flex: 3 },
  stackedButtons: { flexDirection: 'column' },
  saveButton: { flex: 2 },
})

export default LapForm
