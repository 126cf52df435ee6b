import { useMemo, useState } from 'react'
import { SectionList, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@/components/Button'
import Icon from '@/components/Icon'
import ListItem from '@/components/ListItem'
import ListRow from '@/components/ListRow'
import SearchField from '@/components/SearchField'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { MAX_LENGTHS } from '@/domain/limits'
import { groupTracks, listTracks, searchTracks } from '@/domain/tracks'
import { describeTrack } from '@/screens/track/trackLabels'
import { useRecords } from '@/store/recordHooks'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'

interface TrackSearchProps {
  selectedTrackId: string | null
  onSelect: (trackId: string) => void
  onCreate: (query: string) => void
}

const TrackSearch = ({ selectedTrackId, onSelect, onCreate }: TrackSearchProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const insets = useSafeAreaInsets()
  const customTracks = useRecords('track')
  const laps = useRecords('lap')
  const [query, setQuery] = useState('')
  const drivenTrackIds = useMemo(() => new Set(laps.map((lap) => lap.trackId)), [laps])
  const groups = groupTracks(searchTracks(listTracks(customTracks), query), drivenTrackIds)

  return (
    <>
      <Stack gap="xs" style={styles.search}>
        <SearchField
          label={translate('track.picker.search')}
          maxLength={MAX_LENGTHS.trackName}
          value={query}
          onChange={setQuery}
        />
        <Button
          variant="text"
          icon="plus"
          label={translate('track.picker.addCustomTrack')}
          onPress={() => onCreate(query.trim())}
        />
      </Stack>
      <SectionList
        sections={groups.map(({ key, tracks }) => ({ key, data: tracks }))}
        keyExtractor={(track) => track.id}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={translate(`track.picker.groups.${section.key}`)} />
          </View>
        )}
        renderItem={({ item: track, index, section }) => (
          <ListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow
              role="radio"
              aria-checked={track.id === selectedTrackId}
              title={track.name}
              subtitle={describeTrack(formatter, track)}
              trailing={track.id === selectedTrackId && <Icon name="check" color="accentText" />}
              onPress={() => onSelect(track.id)}
            />
          </ListItem>
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {translate('track.picker.noResults', { query: query.trim() })}
          </Text>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN },
  sectionHeader: { paddingVertical: spacing.sm },
  empty: { padding: spacing.xl },
})

export default TrackSearch
