import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import ChipGroup from '@/components/ChipGroup'
import { screenStyles } from '@/components/Screen'
import SearchField from '@/components/SearchField'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useRefreshControl } from '@/components/useRefreshControl'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import { type CatalogPart, findBuildState } from '@/domain/catalog'
import { MAX_QUERY_LENGTH } from '@/domain/catalogFilter'
import type { Vehicle } from '@/domain/records'
import { VEHICLE_SYSTEMS, type VehicleSystem } from '@/domain/systems'
import ListingPlaceholder from '@/screens/catalog/ListingPlaceholder'
import ListingToolbar, { type ListingOptions } from '@/screens/catalog/ListingToolbar'
import OutdatedBanner from '@/screens/catalog/OutdatedBanner'
import PartCard from '@/screens/catalog/PartCard'
import PartPreviewSheet from '@/screens/catalog/PartPreviewSheet'
import { useCatalogListing } from '@/screens/catalog/useCatalogListing'
import { useDebouncedQuery } from '@/screens/catalog/useDebouncedQuery'
import { useVehicleRecords } from '@/store/recordHooks'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const DEFAULT_OPTIONS: ListingOptions = { sort: 'score_gain', isInStockOnly: false }

interface CatalogBrowserProps {
  vehicle: Vehicle
  fitmentKey: string
  system: VehicleSystem | undefined
  onSystemChange: (system: VehicleSystem | undefined) => void
}

/** The search field, the filters and the list of the parts that fit the vehicle. */
const CatalogBrowser = ({ vehicle, fitmentKey, system, onSystemChange }: CatalogBrowserProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { colors } = useTheme()
  const { haptics } = usePlatform()
  const buildParts = useVehicleRecords('buildPart', vehicle.id)
  const listRef = useRef<FlashListRef<CatalogPart>>(null)
  const [searchText, setSearchText] = useState('')
  const [options, setOptions] = useState(DEFAULT_OPTIONS)
  const [previewedPart, setPreviewedPart] = useState<CatalogPart | null>(null)

  const query = useDebouncedQuery(searchText)
  const filter = useMemo(() => ({ ...options, query, system }), [options, query, system])
  const listing = useCatalogListing(fitmentKey, filter)
  const refreshControl = useRefreshControl(listing.refresh)
  const isReady = listing.status === 'ready'

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter])

  const clearFilters = () => {
    setSearchText('')
    setOptions({ ...options, isInStockOnly: false })
    onSystemChange(undefined)
  }

  const openPart = (part: CatalogPart) => {
    setPreviewedPart(null)
    navigation.navigate('PartDetail', { partId: part.id, vehicleId: vehicle.id })
  }

  const renderPart = ({ item: part }: { item: CatalogPart }) => (
    <View style={styles.item}>
      <PartCard
        part={part}
        buildState={findBuildState(part.id, buildParts)}
        onPress={() => openPart(part)}
        onPreview={() => {
          haptics.playImpact()
          setPreviewedPart(part)
        }}
      />
    </View>
  )

  return (
    <>
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          label={translate('catalog.search')}
          maxLength={MAX_QUERY_LENGTH}
          value={searchText}
          onChange={setSearchText}
        />
        <ChipGroup
          layout="scroll"
          label={translate('catalog.systemFilter')}
          options={[
            { value: undefined, label: translate('common.all') },
            ...VEHICLE_SYSTEMS.map((value) => ({
              value,
              label: translate(`parts.systems.${value}`),
            })),
          ]}
          value={system}
          onChange={onSystemChange}
        />
        {isReady && listing.outdatedCause && (
          <View style={styles.banner}>
            <OutdatedBanner cause={listing.outdatedCause} onRetry={listing.refresh} />
          </View>
        )}
      </Stack>
      <FlashList
        ref={listRef}
        data={listing.parts}
        renderItem={renderPart}
        keyExtractor={(part) => part.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={listing.loadMore}
        onEndReachedThreshold={1}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <ListingToolbar
            partCount={isReady ? listing.totalCount : null}
            options={options}
            onChange={setOptions}
          />
        }
        ListEmptyComponent={
          <ListingPlaceholder
            listing={listing}
            isFiltered={query !== '' || system !== undefined || options.isInStockOnly}
            onClearFilters={clearFilters}
            onOpenBuildList={() => navigation.navigate('BuildList', { vehicleId: vehicle.id })}
          />
        }
        ListFooterComponent={
          <>
            {listing.isLoadingMore && <ActivityIndicator color={colors.textSecondary} />}
            {isReady && listing.unsavedCount > 0 && (
              <Text variant="secondary" align="center">
                {translate('catalog.unsavedParts')}
              </Text>
            )}
          </>
        }
      />
      {previewedPart && (
        <PartPreviewSheet
          part={listing.parts.find(({ id }) => id === previewedPart.id) ?? previewedPart}
          vehicle={vehicle}
          outdatedCause={listing.outdatedCause}
          onOpenDetail={() => openPart(previewedPart)}
          onClose={() => setPreviewedPart(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: PAGE_MARGIN },
  banner: { paddingBottom: spacing.xs },
  item: { paddingBottom: spacing.sm },
})

export default CatalogBrowser
