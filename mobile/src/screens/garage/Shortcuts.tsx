import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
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

interface ShortcutProps {
  icon: IconName
  title: string
  caption: string
  onPress: () => void
}

const Shortcut = ({ icon, title, caption, onPress }: ShortcutProps) => {
  const flexBasis = useIsLayoutNarrow() ? '100%' : '45%'

  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <IconTile icon={icon} />
      <Stack gap="none" fill>
        <Text variant="secondaryStrong">{title}</Text>
        <Text variant="caption">{caption}</Text>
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
})

export default Shortcuts
