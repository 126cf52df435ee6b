import EmptyState from '@/components/EmptyState'
import ErrorState from '@/components/ErrorState'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'
import type { CatalogListing } from '@/screens/catalog/useCatalogListing'

const SKELETON_HEIGHTS = [96, 96, 96, 96, 96]

interface ListingPlaceholderProps {
  listing: CatalogListing
  isFiltered: boolean
  onClearFilters: () => void
  onOpenBuildList: () => void
}

/** Stands in for a listing that has no parts to show. */
const ListingPlaceholder = ({
  listing,
  isFiltered,
  onClearFilters,
  onOpenBuildList,
}: ListingPlaceholderProps) => {
  const translate = useTranslate()
  const buildListAction = { label: translate('catalog.openBuildList'), onPress: onOpenBuildList }

  if (listing.status === 'loading') {
    return <Skeleton heights={SKELETON_HEIGHTS} />
  }
  if (listing.status === 'error') {
    return <ErrorState error={listing.error} onRetry={listing.refresh} />
  }
  if (listing.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate('catalog.offlineTitle')}
        message={translate('catalog.offlineMessage')}
        action={buildListAction}
      />
    )
  }
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={translate('catalog.noMatchTitle')}
      message={translate('catalog.noMatchMessage')}
      action={{ label: translate('catalog.clearFilters'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={translate('catalog.noPartsTitle')}
      message={translate('catalog.noPartsMessage')}
      action={buildListAction}
    />
  )
}

export default ListingPlaceholder
