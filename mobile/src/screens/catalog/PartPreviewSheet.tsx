import { useWindowDimensions } from 'react-native'

import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { calculatePartImpact, type CatalogPart } from '@/domain/catalog'
import type { Vehicle } from '@/domain/records'
import type { OutdatedCause } from '@/screens/catalog/outdatedCause'
import PartActionButtons from '@/screens/catalog/PartActionButtons'
import PartImage from '@/screens/catalog/PartImage'
import PartImpactCard from '@/screens/catalog/PartImpactCard'
import PartNotices from '@/screens/catalog/PartNotices'
import PartSummary from '@/screens/catalog/PartSummary'
import { usePartActions } from '@/screens/catalog/usePartActions'
import { useVehicleRecords } from '@/store/recordHooks'

const IMAGE_HEIGHT_FRACTION = 0.19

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
  const impact = calculatePartImpact(part, vehicle, useVehicleRecords('buildPart', vehicle.id))
  // The sheet's content is rendered in a portal, which has no navigation context.
  const actions = usePartActions(part, vehicle.id, onClose)

  return (
    <Sheet onClose={onClose}>
      <PartImage part={part} size={height * IMAGE_HEIGHT_FRACTION} width="100%" />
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
