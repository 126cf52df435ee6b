import Card from '@/components/Card'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import { calculatePartImpact } from '@/domain/catalog'
import type { Vehicle } from '@/domain/records'
import { getPartGroupLabel } from '@/lang/partLabels'
import OutdatedBanner from '@/screens/catalog/OutdatedBanner'
import PartActionButtons from '@/screens/catalog/PartActionButtons'
import PartImage from '@/screens/catalog/PartImage'
import PartImpactCard from '@/screens/catalog/PartImpactCard'
import PartNotices from '@/screens/catalog/PartNotices'
import PartSummary from '@/screens/catalog/PartSummary'
import type { LoadedPart } from '@/screens/catalog/useCatalogPart'
import { usePartActions } from '@/screens/catalog/usePartActions'
import CartButton from '@/screens/checkout/CartButton'
import { useVehicleRecords } from '@/store/recordHooks'

const IMAGE_HEIGHT = 210

interface PartDetailProps {
  vehicle: Vehicle
  loadedPart: LoadedPart
  onRefresh: () => Promise<unknown>
}

const PartDetail = ({ vehicle, loadedPart, onRefresh }: PartDetailProps) => {
  const { part, fitsVehicle, outdatedCause } = loadedPart
  const translate = useTranslate()
  const impact = calculatePartImpact(part, vehicle, useVehicleRecords('buildPart', vehicle.id))
  const actions = usePartActions(part, vehicle.id)

  return (
    <Screen
      title={translate('catalog.partTitle')}
      actions={<CartButton vehicleId={vehicle.id} />}
      refreshControl={useRefreshControl(onRefresh)}
      footer={
        fitsVehicle && (
          <PartActionButtons
            actions={actions}
            buildState={impact.buildState}
            isOutOfStock={part.stockQty === 0}
          />
        )
      }
    >
      {outdatedCause && <OutdatedBanner cause={outdatedCause} onRetry={onRefresh} />}
      <Card>
        <PartImage part={part} size={IMAGE_HEIGHT} width="100%" />
        <Stack gap="sm">
          <PartSummary part={part} />
          <PartNotices vehicle={vehicle} fitsVehicle={fitsVehicle} impact={impact} />
        </Stack>
      </Card>
      {fitsVehicle && (
        <>
          <SectionHeader title={translate('catalog.onYourCar')} />
          <PartImpactCard part={part} impact={impact} background="surface" />
        </>
      )}
      {part.requiredGroups.length > 0 && (
        <>
          <SectionHeader title={translate('catalog.prerequisites')} />
          <ListGroup>
            {part.requiredGroups.map((group) => {
              const isMissing = impact.missingGroups.includes(group)
              return (
                <ListRow
                  key={group}
                  icon={isMissing ? 'alert-outline' : 'check'}
                  color={isMissing ? 'warning' : undefined}
                  title={getPartGroupLabel(translate, group)}
                  subtitle={translate(
                    isMissing ? 'catalog.upgradeMissing' : 'catalog.upgradeInstalled',
                  )}
                />
              )
            })}
          </ListGroup>
        </>
      )}
      <SectionHeader title={translate('catalog.about')} />
      <Card>
        {part.description !== '' && <Text>{part.description}</Text>}
        <Text variant="secondary" selectable>
          {translate('catalog.sku', { sku: part.sku })}
        </Text>
      </Card>
    </Screen>
  )
}

export default PartDetail
