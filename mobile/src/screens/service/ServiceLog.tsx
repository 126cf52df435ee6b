import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import ListItem from '@/components/ListItem'
import Screen, { screenStyles } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Skeleton from '@/components/Skeleton'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import VehicleSwitcher from '@/components/VehicleSwitcher'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { SERVICE_TYPES, type ServiceType, type Vehicle } from '@/domain/records'
import { groupServiceEntriesByYear } from '@/domain/serviceHistory'
import OfflineBanner from '@/screens/account/OfflineBanner'
import BookingList from '@/screens/booking/BookingList'
import BookServiceButton from '@/screens/booking/BookServiceButton'
import ReminderSummary from '@/screens/service/ReminderSummary'
import ServiceEntryRow from '@/screens/service/ServiceEntryRow'
import { useIsHistoryLoaded, useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'

/** Headers, footers and rows that fill the tallest phone. */
const INITIAL_CELL_COUNT = 16

interface ServiceLogProps {
  vehicle: Vehicle
}

const ServiceLog = ({ vehicle }: ServiceLogProps) => {
  const vehicleId = vehicle.id
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatMoney } = useFormatter()
  const refreshControl = useRefreshControl(useSyncNow())
  const isHistoryLoaded = useIsHistoryLoaded()
  const entries = useVehicleRecords('serviceEntry', vehicleId)
  const [selectedType, setSelectedType] = useState<ServiceType | null>(null)

  const loggedTypes = SERVICE_TYPES.filter((type) => entries.some((entry) => entry.type === type))
  const typeFilter = entries.some((entry) => entry.type === selectedType) ? selectedType : null
  const sections = groupServiceEntriesByYear(
    entries.filter((entry) => typeFilter === null || entry.type === typeFilter),
  ).map((year) => ({ key: year.year, totalCents: year.totalCents, data: year.entries }))

  const openEntryForm = () => {
    // A filter would hide a new entry of another type.
    setSelectedType(null)
    navigation.navigate('AddServiceEntry', { vehicleId })
  }
  const openImport = () =>
    navigation.navigate('ImportRecords', { vehicleId, kind: 'serviceEntries' })

  const listHeader = (
    <Stack>
      <OfflineBanner />
      {entries.length > 0 && <ReminderSummary vehicle={vehicle} />}
      <BookingList vehicleId={vehicleId} />
      {loggedTypes.length > 1 && (
        <ChipGroup
          layout="scroll"
          label={translate('service.filterByType')}
          options={[
            { value: null, label: translate('common.all') },
            ...loggedTypes.map((value) => ({
              value,
              label: translate(`common.serviceTypes.${value}`),
            })),
          ]}
          value={typeFilter}
          onChange={setSelectedType}
        />
      )}
    </Stack>
  )

  const emptyState = (
    <EmptyState
      icon={FEATURE_ICONS.Service}
      title={translate('service.emptyTitle')}
      message={translate('service.emptyMessage')}
      action={{ label: translate('service.logService'), onPress: openEntryForm }}
      secondaryAction={{ label: translate('service.importFromApp'), onPress: openImport }}
    />
  )

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translate('common.tabs.Service')}
      actions={
        <>
          <VehicleSwitcher />
          <IconButton icon="plus" label={translate('service.addEntry')} onPress={openEntryForm} />
        </>
      }
      footer={<BookServiceButton vehicleId={vehicleId} isSecondary={entries.length === 0} />}
    >
      <SectionList
        sections={sections}
        initialNumToRender={INITIAL_CELL_COUNT}
        keyExtractor={(entry) => entry.id}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={isHistoryLoaded ? emptyState : <Skeleton heights={[140, 44, 280]} />}
        ListFooterComponent={
          entries.length > 0 ? (
            <Button
              variant="text"
              label={translate('service.importFromApp')}
              onPress={openImport}
              style={styles.importButton}
            />
          ) : null
        }
        renderSectionHeader={({ section: { key, totalCents } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={key}
              detail={totalCents === null ? '' : formatMoney(totalCents)}
            />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <ListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ServiceEntryRow entry={item} />
          </ListItem>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  importButton: { marginTop: spacing.sm },
  sectionHeader: { paddingVertical: spacing.sm },
})

export default ServiceLog
