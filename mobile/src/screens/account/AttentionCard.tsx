import { StyleSheet } from 'react-native'

import Button from '@/components/Button'
import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import type { RecordType } from '@/domain/records'
import { FEATURE_ICONS } from '@/theme/icons'

const RECORD_TYPE_ICONS: Record<RecordType, IconName> = {
  vehicle: 'car-side',
  buildPart: 'engine-outline',
  track: FEATURE_ICONS.Track,
  lap: 'timer-outline',
  serviceEntry: FEATURE_ICONS.Service,
  booking: 'calendar-clock-outline',
  cartItem: 'cart-outline',
  checkoutState: 'cart-outline',
  chatMessage: FEATURE_ICONS.Assistant,
}

export interface AttentionAction {
  label: string
  isDestructive?: boolean
  onPress: () => void
}

interface AttentionCardProps {
  type: RecordType
  title: string
  subtitle?: string
  cause: string
  actions: AttentionAction[]
}

const AttentionCard = ({ type, title, subtitle, cause, actions }: AttentionCardProps) => (
  <Card>
    <Stack>
      <Row>
        <IconTile icon={RECORD_TYPE_ICONS[type]} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Stack>
      </Row>
      <Text variant="secondaryMedium" color="warning">
        {cause}
      </Text>
      <Row gap="sm" wrap>
        {actions.map(({ label, isDestructive, onPress }) => (
          <Button
            key={label}
            variant={isDestructive ? 'destructive' : 'secondary'}
            label={label}
            onPress={onPress}
            style={styles.action}
          />
        ))}
      </Row>
    </Stack>
  </Card>
)

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
})

export default AttentionCard
