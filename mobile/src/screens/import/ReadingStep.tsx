import Button from '@/components/Button'
import Card from '@/components/Card'
import IconTile from '@/components/IconTile'
import ProgressBar from '@/components/ProgressBar'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useTranslate } from '@/context/SettingsContext'

interface ReadingStepProps {
  title: string
  fileName: string
  fraction: number
  onCancel: () => void
}

const ReadingStep = ({ title, fileName, fraction, onCancel }: ReadingStepProps) => {
  const translate = useTranslate()
  const isTextLarge = useIsTextLarge()

  return (
    <Screen
      title={title}
      footer={<Button label={translate('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <Card>
        <Row>
          {!isTextLarge && <IconTile icon="file-document-outline" />}
          <Stack gap="none" fill>
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
            <Text variant="secondary">{translate('transfer.import.reading')}</Text>
          </Stack>
          <Text variant="figure">
            {translate('transfer.import.percent', { value: Math.floor(fraction * 100) })}
          </Text>
        </Row>
        <ProgressBar label={translate('transfer.import.reading')} fraction={fraction} />
      </Card>
      <Skeleton heights={[120, 260]} />
    </Screen>
  )
}

export default ReadingStep
