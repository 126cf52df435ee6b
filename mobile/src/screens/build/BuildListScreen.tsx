import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'

import ActionSheet, { type SheetAction } from '@/components/ActionSheet'
import ChipGroup from '@/components/ChipGroup'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen, { useListContentStyle } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import { sortPartsByRecency } from '@/domain/build'
import type { PartState } from '@/domain/records'
import type { RouteProps } from '@/navigation/types'
import { useOpenTab } from '@/navigation/useOpenTab'
import BuildSummary from '@/screens/build/BuildSummary'
import SwipeablePartRow from '@/screens/build/SwipeablePartRow'
import { useRecord, useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'

const SECTION_ORDER: PartState[] = ['purchased', 'planned', 'installed', 'removed']

/** Headers, footers and rows that fill the tallest phone. */
const INITIAL_CELL_COUNT = 20

const BuildListScreen = ({ route }: RouteProps<'BuildList'>) => {
  const { vehicleId } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const listContentStyle = useListContentStyle()
  const openTab = useOpenTab(vehicleId)
  const vehicle = useRecord('vehicle', vehicleId)
  const parts = useVehicleRecords('buildPart', vehicleId)
  const refreshControl = useRefreshControl(useSyncNow())
  const [chosenState, setChosenState] = useState<PartState | null>(null)
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
  const [isScrollEnabled, setIsScrollEnabled] = useState(true)

  if (!vehicle) {
    return <MissingRecordScreen />
  }

  const sections = SECTION_ORDER.map((state) => ({
    key: state,
    data: sortPartsByRecency(parts.filter((part) => part.state === state)),
  })).filter((section) => section.data.length > 0)
  // The filter lapses when its last part changes state.
  const filteredSection = sections.find((section) => section.key === chosenState)

  const addCustomAction: SheetAction = {
    label: translate('build.addCustomPart'),
    icon: 'pencil-plus-outline',
    onPress: () => navigation.navigate('PartForm', { vehicleId }),
  }
  const addFromCatalogAction: SheetAction = {
    label: translate('build.addFromCatalog'),
    icon: FEATURE_ICONS.Catalog,
    onPress: () => openTab('Catalog'),
  }

  const header = (
    <Stack gap="sm">
      <BuildSummary vehicle={vehicle} parts={parts} />
      <ChipGroup
        layout="scroll"
        label={translate('build.state')}
        options={[
          { value: null, label: `${translate('build.filters.all')} ${parts.length}` },
          ...sections.map(({ key, data }) => ({
            value: key,
            label: `${translate(`build.filters.${key}`)} ${data.length}`,
          })),
        ]}
        value={filteredSection?.key ?? null}
        onChange={setChosenState}
      />
    </Stack>
  )

  return (
    <Screen
      title={translate('build.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          label={translate('build.addPart')}
          onPress={() => setIsAddSheetOpen(true)}
        />
      }
    >
      <SectionList
        sections={filteredSection ? [filteredSection] : sections}
        initialNumToRender={INITIAL_CELL_COUNT}
        scrollEnabled={isScrollEnabled}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={parts.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="format-list-checks"
            title={translate('build.emptyTitle')}
            message={translate('build.emptyMessage')}
            action={addCustomAction}
            secondaryAction={addFromCatalogAction}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={translate(`build.sections.${section.key}`)} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <SwipeablePartRow
            part={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onScrollEnabledChange={setIsScrollEnabled}
          />
        )}
      />
      {isAddSheetOpen && (
        <ActionSheet
          title={translate('build.addPart')}
          actions={[addCustomAction, addFromCatalogAction]}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.sm },
})

export default BuildListScreen
