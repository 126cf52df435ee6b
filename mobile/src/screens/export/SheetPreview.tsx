import { StyleSheet } from 'react-native'

import Card from '@/components/Card'
import Gauge from '@/components/Gauge'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import VehicleHeading from '@/components/VehicleHeading'
import VehicleHero from '@/components/VehicleHero'
import type { Vehicle } from '@/domain/records'
import type { BuildSheet } from '@/exporters/buildSheet/types'
import TablePreview from '@/screens/export/TablePreview'
import PowerFigures from '@/screens/garage/PowerFigures'
import { radius, spacing } from '@/theme/metrics'

interface SheetPreviewProps {
  vehicle: Vehicle
  sheet: BuildSheet
}

/** The sheet's content at a size that can be read on a phone. */
const SheetPreview = ({ vehicle, sheet }: SheetPreviewProps) => (
  <Card testID="sheet-preview" style={styles.card}>
    <VehicleHero
      vehicle={vehicle}
      style={styles.hero}
      header={
        <Row>
          <VehicleHeading vehicle={vehicle} />
        </Row>
      }
      footer={<PowerFigures vehicle={vehicle} />}
    />
    {sheet.facts.length > 0 && (
      <Stack gap="xs">
        {sheet.facts.map(({ label, value }) => (
          <Row key={label} justify="space-between" gap="xs" wrap>
            <Text variant="secondary">{label}</Text>
            <Text variant="secondaryStrong">{value}</Text>
          </Row>
        ))}
      </Stack>
    )}
    <Row gap="none" align="flex-start" wrap>
      {sheet.scores.map(({ label, score }) => (
        <Stack key={label} gap="none" accessible style={styles.score}>
          <Gauge score={score} size={52} />
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
    {sheet.tables.map((table) => (
      <TablePreview key={table.title} table={table} />
    ))}
  </Card>
)

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  hero: { borderRadius: radius.control },
  score: { width: '33.33%', alignItems: 'center', paddingVertical: spacing.xs },
})

export default SheetPreview
