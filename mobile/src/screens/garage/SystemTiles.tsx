import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Gauge from '@/components/Gauge'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useTranslate } from '@/context/SettingsContext'
import { getInstalledParts } from '@/domain/build'
import type { BuildPart } from '@/domain/records'
import { calculateSystemScore, findCrossSystemParts } from '@/domain/scores'
import { VEHICLE_SYSTEMS, type VehicleSystem } from '@/domain/systems'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface SystemTilesProps {
  vehicleId: string
  parts: readonly BuildPart[]
}

const SystemTile = ({ vehicleId, parts, system }: SystemTilesProps & { system: VehicleSystem }) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { colors } = useTheme()
  const flexBasis = useIsTextLarge() ? '45%' : '30%'
  const score = calculateSystemScore(system, parts)
  const animatedScore = useAnimatedNumber(score)

  const count =
    getInstalledParts(parts).filter((part) => part.system === system).length +
    findCrossSystemParts(system, parts).length
  const name = translate(`parts.systems.${system}`)
  const caption = count === 0 ? translate('garage.stock') : translate('garage.partCount', { count })

  return (
    <Touchable
      aria-label={translate('garage.systemScore', { system: name, score, caption })}
      onPress={() => navigation.navigate('SystemDetail', { vehicleId, system })}
      style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
    >
      <Gauge score={animatedScore} />
      <Text variant="secondaryStrong" maxFontSizeMultiplier={1.75} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.75}>
        {caption}
      </Text>
    </Touchable>
  )
}

const SystemTiles = (props: SystemTilesProps) => (
  <Row gap="sm" align="stretch" wrap>
    {VEHICLE_SYSTEMS.map((system) => (
      <SystemTile key={system} system={system} {...props} />
    ))}
  </Row>
)

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  name: { paddingTop: 2, letterSpacing: -0.2 },
})

export default SystemTiles
