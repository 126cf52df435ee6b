import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import PartEffectBadges from '@/components/PartEffectBadges'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import type { BuildPart } from '@/domain/records'
import { listAttributeDeltas } from '@/domain/systems'
import { getPartGroupLabel } from '@/lang/partLabels'
import { SYSTEM_ICONS } from '@/theme/icons'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

interface PartOverviewCardProps {
  part: BuildPart
}

const PartOverviewCard = ({ part }: PartOverviewCardProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const isTextLarge = useIsTextLarge()
  const hasEffect =
    part.powerDeltaKw !== 0 ||
    part.torqueDeltaNm !== 0 ||
    listAttributeDeltas(part.attributeDeltas).length > 0
  const labels = [
    translate(`parts.systems.${part.system}`),
    part.exclusiveGroup && getPartGroupLabel(translate, part.exclusiveGroup),
  ]

  return (
    <Card>
      <Row>
        {!isTextLarge && <IconTile icon={SYSTEM_ICONS[part.system]} />}
        <Stack gap="none" fill>
          <Text variant="label">{joinLabels(labels)}</Text>
          <Text variant="title">{joinNumbersToUnits(getPartName(part, locale))}</Text>
        </Stack>
      </Row>
      {hasEffect ? (
        <PartEffectBadges part={part} />
      ) : (
        <Text variant="secondary">{translate('build.noChanges')}</Text>
      )}
    </Card>
  )
}

export default PartOverviewCard
