import { StyleSheet } from 'react-native'

import Row from '@/components/Row'
import Text from '@/components/Text'
import { spacing } from '@/theme/metrics'

interface SectionHeaderProps {
  title: string
  detail?: string
}

const SectionHeader = ({ title, detail }: SectionHeaderProps) => (
  <Row wrap rowGap="none" justify="space-between" style={styles.header}>
    <Text variant="label" role="heading" style={styles.title}>
      {title}
    </Text>
    {detail ? <Text variant="label">{detail}</Text> : null}
  </Row>
)

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: { flexShrink: 1 },
})

export default SectionHeader
