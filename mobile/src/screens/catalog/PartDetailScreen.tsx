import EmptyState from '@/components/EmptyState'
import ErrorState from '@/components/ErrorState'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import { useOpenTab } from '@/navigation/useOpenTab'
import PartDetail from '@/screens/catalog/PartDetail'
import { useCatalogPart } from '@/screens/catalog/useCatalogPart'
import { useRecord } from '@/store/recordHooks'

const SKELETON_HEIGHTS = [360, 160, 96]

const PartDetailScreen = ({ route }: RouteProps<'PartDetail'>) => {
  const { partId, vehicleId } = route.params
  const translate = useTranslate()
  const openTab = useOpenTab(vehicleId)
  const vehicle = useRecord('vehicle', vehicleId)
  const state = useCatalogPart(partId, vehicle?.fitmentKey ?? null)

  if (!vehicle) {
    return <MissingRecordScreen />
  }
  if (state.status === 'ready') {
    return <PartDetail vehicle={vehicle} loadedPart={state} onRefresh={state.refresh} />
  }

  const catalogAction = {
    label: translate('catalog.openCatalog'),
    onPress: () => openTab('Catalog'),
  }
  return (
    <Screen title={translate('catalog.partTitle')}>
      {state.status === 'loading' && <Skeleton heights={SKELETON_HEIGHTS} />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.refresh} />}
      {state.status === 'offline' && (
        <EmptyState
          icon="cloud-off-outline"
          title={translate('catalog.offlineTitle')}
          message={translate('catalog.offlinePartMessage')}
          action={catalogAction}
        />
      )}
      {state.status === 'discontinued' && (
        <EmptyState
          icon="package-variant-closed-remove"
          title={translate('catalog.discontinuedTitle')}
          message={translate('catalog.discontinuedMessage')}
          action={catalogAction}
        />
      )}
    </Screen>
  )
}

export default PartDetailScreen
