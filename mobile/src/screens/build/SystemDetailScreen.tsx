import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Gauge from '@/components/Gauge'
import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import PartEffectBadges from '@/components/PartEffectBadges'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getInstalledParts, getPartName, sortPartsByRecency } from '@/domain/build'
import { sumPowerDeltas } from '@/domain/power'
import type { BuildPart } from '@/domain/records'
import {
  BASE_SCORE,
  calculateAttributeScores,
  calculateSystemScore,
  findCrossSystemParts,
} from '@/domain/scores'
import type { Translate } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenTab } from '@/navigation/useOpenTab'
import AttributeBar from '@/screens/build/AttributeBar'
import { describePartEvent } from '@/screens/build/partTexts'
import { useRecord, useVehicleRecords } from '@/store/recordHooks'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

const describeScore = (translate: Translate, score: number): string => {
  if (score === BASE_SCORE) {
    return translate('build.atStock')
  }
  const count = Math.abs(score - BASE_SCORE)
  return translate(score > BASE_SCORE ? 'build.pointsOverStock' : 'build.pointsUnderStock', {
    count,
  })
}

const PartSection = ({ title, parts }: { title: string; parts: BuildPart[] }) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()

  if (parts.length === 0) {
    return null
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <ListGroup>
        {sortPartsByRecency(parts).map((part) => (
          <ListRow
            key={part.id}
            title={joinNumbersToUnits(getPartName(part, formatter.locale))}
            subtitle={describePartEvent(
              translate,
              formatter,
              part.installedAt,
              part.installedOdoKm,
            )}
            hasChevron
            onPress={() =>
              navigation.navigate('BuildPart', { vehicleId: part.vehicleId, partId: part.id })
            }
          >
            <View style={styles.badges}>
              <PartEffectBadges part={part} />
            </View>
          </ListRow>
        ))}
      </ListGroup>
    </Stack>
  )
}

const SystemDetailScreen = ({ route }: RouteProps<'SystemDetail'>) => {
  const { vehicleId, system } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatQuantityDelta } = useFormatter()
  const openTab = useOpenTab(vehicleId)
  const vehicle = useRecord('vehicle', vehicleId)
  const parts = useVehicleRecords('buildPart', vehicleId)
  const score = calculateSystemScore(system, parts)
  const animatedScore = useAnimatedNumber(score)

  if (!vehicle) {
    return <MissingRecordScreen />
  }

  const systemParts = getInstalledParts(parts).filter((part) => part.system === system)
  const crossSystemParts = findCrossSystemParts(system, parts)
  const count = systemParts.length + crossSystemParts.length
  const { powerDeltaKw, torqueDeltaNm } = sumPowerDeltas(systemParts)
  const summary = [
    count > 0 && translate('garage.partCount', { count }),
    powerDeltaKw !== 0 && formatQuantityDelta('power', powerDeltaKw),
    torqueDeltaNm !== 0 && formatQuantityDelta('torque', torqueDeltaNm),
  ]

  return (
    <Screen
      title={translate(`parts.systems.${system}`)}
      actions={
        <IconButton
          icon="plus"
          label={translate('build.addCustomPart')}
          onPress={() => navigation.navigate('PartForm', { vehicleId, system })}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon={FEATURE_ICONS.Catalog}
          label={translate(`build.shop.${system}`)}
          onPress={() => openTab('Catalog', system)}
        />
      }
    >
      <Card>
        <Row gap="lg">
          <Gauge score={animatedScore} size={100} />
          <Stack gap="none" fill>
            <Text variant="title">{describeScore(translate, score)}</Text>
            <Text variant="secondary">{joinLabels(summary)}</Text>
          </Stack>
        </Row>
        {calculateAttributeScores(system, parts).map((attributeScore) => (
          <AttributeBar key={attributeScore.attribute} {...attributeScore} />
        ))}
      </Card>
      {systemParts.length === 0 && <Banner message={translate('build.noInstalledParts')} />}
      <PartSection title={translate('build.sections.installed')} parts={systemParts} />
      <PartSection title={translate('build.fromOtherSystems')} parts={crossSystemParts} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  badges: { paddingTop: spacing.xs },
})

export default SystemDetailScreen
