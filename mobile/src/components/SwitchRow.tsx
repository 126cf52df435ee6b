import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import ListRow from '@/components/ListRow'
import { useTheme } from '@/theme/theme'

interface SwitchRowProps {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control. */
const SwitchRow = ({ title, subtitle, value, onChange }: SwitchRowProps) => {
  const { colors } = useTheme()
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.accent} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
})

export default SwitchRow
