import Stack from '@/components/Stack'
import Text from '@/components/Text'
import type { ColorName } from '@/theme/colors'
import type { TextVariant } from '@/theme/typography'

interface StatisticProps {
  label: string
  value: string
  variant?: TextVariant
  color?: ColorName
}

const Statistic = ({ label, value, variant = 'figure', color }: StatisticProps) => (
  <Stack gap="none" accessible aria-label={`${label}, ${value}`}>
    <Text variant="label">{label}</Text>
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  </Stack>
)

export default Statistic
