import Badge from '@/components/Badge'
import Row from '@/components/Row'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { PartEffect } from '@/domain/build'
import { getAttributeDeltaLabels } from '@/lang/partLabels'

interface PartEffectBadgesProps {
  part: Pick<PartEffect, 'powerDeltaKw' | 'torqueDeltaNm' | 'attributeDeltas'>
}

/** One badge for each figure and attribute that the part changes. */
const PartEffectBadges = ({ part }: PartEffectBadgesProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  const renderFigureBadge = (quantity: 'power' | 'torque', delta: number) =>
    delta !== 0 && (
      <Badge
        label={formatter.formatQuantityDelta(quantity, delta)}
        tone={delta > 0 ? 'success' : 'error'}
      />
    )

  return (
    <Row wrap gap="xs">
      {renderFigureBadge('power', part.powerDeltaKw)}
      {renderFigureBadge('torque', part.torqueDeltaNm)}
      {getAttributeDeltaLabels(translate, formatter, part.attributeDeltas).map((label) => (
        <Badge key={label} label={label} />
      ))}
    </Row>
  )
}

export default PartEffectBadges
