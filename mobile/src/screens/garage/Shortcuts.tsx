import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
import Skeleton from '@/components/Skeleton'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsLayoutNarrow } from '@/components/useIsLayoutNarrow'
import { useTranslate } from '@/context/SettingsContext'
import type { BuildPart, Vehicle } from '@/domain/records'
import { useOpenTab } from '@/navigation/useOpenTab'
import { useCatalogCaption } from '@/screens/catalog/useCatalogCaption'
import { useServiceCaption } from '@/screens/service/useServiceCaption'
import { useTrackCaption } from '@/screens/track/useTrackCaption'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'
import { textStyles } from '@/theme/typography'

interface ShortcutProps {
  icon: IconName
  title: string
  /** Null while it loads. */
  caption: string | null
  onPress: () => void
}

/** Has the height of one caption line, so that the card does not move when the caption arrives. */
const CaptionSkeleton = () => {
  const lineHeight = textStyles.caption.lineHeight * Math.min(useWindowDimensions().fontScale, 2)

  return (
    <View style={[styles.captionSkeleton, { height: lineHeight }]}>
      <Skeleton heights={[lineHeight * 0.7]} />
    </View>
  )
}

const Shortcut = ({ icon, title, caption, onPress }: ShortcutProps) => {
  const flexBasis = useIsLayoutNarrow() ? '100%' : '45%'

  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <IconTile icon={icon} />
      <Stack gap="none" fill>
        <Text variant="secondaryStrong">{title}</Text>
        {caption === null ? <CaptionSkeleton /> : <Text variant="caption">{caption}</Text>}
      </Stack>
    </Touchable>
  )
}

interface ShortcutsProps {
  vehicle: Vehicle
  parts: readonly BuildPart[]
}

const Shortcuts = ({ vehicle, parts }: ShortcutsProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const openTab = useOpenTab(vehicle.id)
  const tabCaptions = {
    Catalog: useCatalogCaption(vehicle),
    Track: useTrackCaption(vehicle),
    Service: useServiceCaption(vehicle),
    Assistant: translate('garage.askAnything'),
  }

  const getBuildCaption = () => {
    const purchasedCount = parts.filter((part) => part.state === 'purchased').length
    if (purchasedCount > 0) {
      return translate('garage.toInstall', { count: purchasedCount })
    }
    return parts.length === 0
      ? translate('garage.addFirstPart')
      : translate('garage.partCount', { count: parts.length })
  }

  return (
    <Card style={styles.card}>
      <Shortcut
        icon="format-list-checks"
        title={translate('build.title')}
        caption={getBuildCaption()}
        onPress={() => navigation.navigate('BuildList', { vehicleId: vehicle.id })}
      />
      {(['Catalog', 'Track', 'Service', 'Assistant'] as const).map((tabName) => (
        <Shortcut
          key={tabName}
          icon={FEATURE_ICONS[tabName]}
          title={translate(`common.tabs.${tabName}`)}
          caption={tabCaptions[tabName]}
          onPress={() => openTab(tabName)}
        />
      ))}
      <Shortcut
        icon="file-export-outline"
        title={translate('garage.exportPdf')}
        caption={translate('garage.buildSheet')}
        onPress={() => navigation.navigate('ExportBuildSheet', { vehicleId: vehicle.id })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: spacing.md },
  shortcut: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  captionSkeleton: { width: '70%', justifyContent: 'center' },
})

export default Shortcuts
