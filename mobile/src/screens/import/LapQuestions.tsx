import DateField from '@/components/form/DateField'
import Field from '@/components/form/Field'
import SegmentedControl from '@/components/SegmentedControl'
import { useTranslate } from '@/context/SettingsContext'
import { TRACK_CONDITIONS } from '@/domain/records'
import type { QuestionProps } from '@/screens/import/ImportQuestions'
import TrackField from '@/screens/track/TrackField'

const MAX_TRACK_FIELD_COUNT = 30

const LapQuestions = ({ plan, choices, onChange }: QuestionProps) => {
  const translate = useTranslate()
  // The laps without a track come first, because only their field must be answered.
  const trackTargets = [...new Map(plan.laps.map((lap) => [lap.trackName ?? '', lap.trackTarget]))]
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
    .slice(0, MAX_TRACK_FIELD_COUNT)
  const detectedDate = plan.ambiguousFields.includes('date') ? null : plan.laps[0]?.date

  return (
    <>
      {trackTargets.map(([name, target]) => {
        const newTrackName = target && 'newTrackName' in target ? target.newTrackName : undefined
        return (
          <TrackField
            key={name}
            label={
              name && trackTargets.length > 1
                ? translate('transfer.import.questions.namedTrack', { name })
                : translate('transfer.columns.track')
            }
            trackId={target && 'trackId' in target ? target.trackId : null}
            pendingName={newTrackName}
            hint={newTrackName && translate('transfer.import.questions.newTrack')}
            onChange={(trackId) =>
              onChange({ trackTargets: new Map(choices.trackTargets).set(name, { trackId }) })
            }
          />
        )
      })}
      {plan.questions.includes('date') && (
        <DateField
          label={translate('common.date')}
          hint={
            detectedDate && !choices.date
              ? translate('transfer.import.questions.timestampDate')
              : undefined
          }
          value={choices.date ?? detectedDate ?? null}
          onChange={(date) => onChange({ date })}
        />
      )}
      {plan.laps.some((lap) => lap.conditions === null) && (
        <Field label={translate('transfer.columns.conditions')}>
          <SegmentedControl
            label={translate('transfer.columns.conditions')}
            options={TRACK_CONDITIONS.map((value) => ({
              value,
              label: translate(`common.conditions.${value}`),
            }))}
            value={choices.conditions ?? 'dry'}
            onChange={(conditions) => onChange({ conditions })}
          />
        </Field>
      )}
    </>
  )
}

export default LapQuestions
