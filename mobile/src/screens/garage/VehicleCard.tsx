import { memo } from 'react'
import { StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Touchable from '@/components/Touchable'
import { useIsLayoutNarrow } from '@/components/useIsLayoutNarrow'
import VehicleHeading from '@/components/VehicleHeading'
import VehicleHero from '@/components/VehicleHero'
import type { Vehicle } from '@/domain/records'
import PowerFigures from '@/screens/garage/PowerFigures'
import ReminderBadge from '@/screens/service/ReminderBadge'
import { radius, spacing } from '@/theme/metrics'
import { lightTheme, ThemeContext, useTheme } from '@/theme/theme'

interface VehicleCardProps {
  vehicle: Vehicle
  onPress: (vehicleId: string) => void
}

const VehicleCard = ({ vehicle, onPress }: VehicleCardProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsLayoutNarrow()

  return (
    <Touchable
      onPress={() => onPress(vehicle.id)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <VehicleHero
        vehicle={vehicle}
        style={styles.hero}
        header={
          <Row align="flex-start" wrap={isNarrow} rowGap="none">
            <VehicleHeading vehicle={vehicle} />
            <Row style={isNarrow ? styles.stackedReminder : styles.reminder}>
              <ThemeContext value={lightTheme}>
                <ReminderBadge vehicle={vehicle} />
              </ThemeContext>
            </Row>
          </Row>
        }
      />
      <Row gap="none" style={styles.footer}>
        <PowerFigures vehicle={vehicle} style={styles.figures} />
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card },
  hero: { borderRadius: 0, paddingBottom: spacing.sm },
  reminder: { maxWidth: '48%' },
  stackedReminder: { width: '100%' },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  figures: { flex: 1 },
})

export default memo(VehicleCard)
