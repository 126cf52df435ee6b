import Badge from '@/components/Badge'
import Row from '@/components/Row'
import { useTranslate } from '@/context/SettingsContext'
import type { PartEffect } from '@/domain/build'
import { calculateSystemScore } from '@/domain/scores'
import { VEHICLE_SYSTEMS } from '@/domain/systems'

interface ScoreChangesProps {
  partsBefore: readonly PartEffect[]
  partsAfter: readonly PartEffect[]
}

/** One badge, such as `Braking 50 → 60`, for each score that differs. */
const ScoreChanges = ({ partsBefore, partsAfter }: ScoreChangesProps) => {
  const translate = useTranslate()
  const changes = VEHICLE_SYSTEMS.map((system) => ({
    system,
    before: calculateSystemScore(system, partsBefore),
    after: calculateSystemScore(system, partsAfter),
  })).filter(({ before, after }) => before !== after)

  if (changes.length === 0) {
    return null
  }
  return (
    <Row wrap gap="xs">
      {changes.map(({ system, before, after }) => (
        <Badge
          key={system}
          tone={after > before ? 'neutral' : 'warning'}
          label={`${translate(`parts.systems.${system}`)} ${before} → ${after}`}
        />
      ))}
    </Row>
  )
}

export default ScoreChanges
