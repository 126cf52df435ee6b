import { Switch } from 'react-native'

import ListRow from '@/components/ListRow'
import { lightColors } from '@/theme/colors'
import { useTheme } from '@/theme/theme'

interface SwitchRowProps {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
}

const SwitchRow = ({ title, subtitle, value, onChange }: SwitchRowProps) => {
  const { colors } = useTheme()
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          thumbColor={lightColors.surface}
          trackColor={{ false: colors.gaugeBaseline, true: colors.accent }}
        />
      }
    />
  )
}

export default SwitchRow
