import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import ProgressBar from '@/components/ProgressBar'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useGarageState } from '@/context/GarageContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'

/** Renders nothing except during the account's first pull on this phone. */
const RestoreProgressCard = () => {
  const translate = useTranslate()
  const { formatNumber } = useFormatter()
  const progress = useGarageState((state) => state.syncActivity.restoreProgress)

  if (!progress) {
    return null
  }
  const { receivedCount, totalCount } = progress
  const title = translate('account.restore.title')

  return (
    <Card>
      <Stack>
        <Row>
          <IconTile icon="cloud-download-outline" color="accentText" />
          <Stack fill>
            <Text variant="title" role="heading">
              {title}
            </Text>
          </Stack>
        </Row>
        <Text color="textSecondary">{translate('account.restore.message')}</Text>
        <ProgressBar label={title} fraction={totalCount === 0 ? 0 : receivedCount / totalCount} />
        <Text variant="secondary">
          {totalCount === 0
            ? translate('account.restore.connecting')
            : translate('account.restore.progress', {
                received: formatNumber(receivedCount),
                total: formatNumber(totalCount),
              })}
        </Text>
      </Stack>
    </Card>
  )
}

export default RestoreProgressCard
