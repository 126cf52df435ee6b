import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { FEATURE_ICONS } from '@/theme/icons'

const BENEFITS = [
  { key: 'backup', icon: 'cloud-check-outline' },
  { key: 'web', icon: 'monitor-cellphone' },
  { key: 'shop', icon: FEATURE_ICONS.Catalog },
] as const

const AccountBenefits = () => {
  const translate = useTranslate()

  return (
    <Card>
      <Stack>
        <Text variant="title" role="heading">
          {translate('account.intro.title')}
        </Text>
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key}>
            <IconTile icon={icon} color="accentText" />
            <Stack fill>
              <Text variant="secondaryMedium">{translate(`account.intro.${key}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  )
}

export default AccountBenefits
