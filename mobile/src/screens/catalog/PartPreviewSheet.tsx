import { useWindowDimensions } from 'react-native'

import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { calculatePartImpact, type CatalogPart } from '@/domain/catalog'
import { clampToRange } from '@/domain/limits'
import type { Vehicle } from '@/domain/records'
import type { OutdatedCause } from '@/screens/catalog/outdatedCause'
import PartActionButtons from '@/screens/catalog/PartActionButtons'
import PartImage from '@/screens/catalog/PartImage'
import PartImpactCard from '@/screens/catalog/PartImpactCard'
import PartNotices from '@/screens/catalog/PartNotices'
import PartSummary from '@/screens/catalog/PartSummary'
import { usePartActions } from '@/screens/catalog/usePartActions'
import { useVehicleRecords } from '@/store/recordHooks'

// The image takes the height that the rest leaves, so that the buttons need no scrolling.
const HEIGHT_WITHOUT_IMAGE = 680
const IMAGE_HEIGHT_RANGE = { minimum: 72, maximum: 190 }

interface PartPreviewSheetProps {
  part: CatalogPart
  vehicle: Vehicle
  outdatedCause: OutdatedCause | null
  onOpenDetail: () => void
  onClose: () => void
}

const PartPreviewSheet = ({
  part,
  vehicle,
  outdatedCause,
  onOpenDetail,
  onClose,
}: PartPreviewSheetProps) => {
  const translate = useTranslate()
  const { height } = useWindowDimensions()
  const imageHeight = clampToRange(height - HEIGHT_WITHOUT_IMAGE, IMAGE_HEIGHT_RANGE)
  const impact = calculatePartImpact(part, vehicle, useVehicleRecords('buildPart', vehicle.id))
  // The sheet's content is rendered in a portal, which has no navigation context.
  const actions = usePartActions(part, vehicle.id, onClose)

  return (
    <Sheet onClose={onClose}>
      <PartImage part={part} size={imageHeight} width="100%" />
      <Stack gap="sm">
        <PartSummary part={part} />
        {outdatedCause && (
          <Text variant="secondaryMedium" color="warning">
            {translate(`catalog.outdated.${outdatedCause}`)}
          </Text>
        )}
        <PartNotices fitsVehicle vehicle={vehicle} impact={impact} />
      </Stack>
      <PartImpactCard part={part} impact={impact} background="background" />
      <Stack gap="xs">
        <PartActionButtons
          actions={actions}
          buildState={impact.buildState}
          isOutOfStock={part.stockQty === 0}
        />
        <Button variant="text" label={translate('catalog.viewDetails')} onPress={onOpenDetail} />
      </Stack>
    </Sheet>
  )
}

export default PartPreviewSheet
