import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Statistic from '@/components/Statistic'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { TrackStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import { formatTrackLength, getTrackName } from '@/screens/track/trackLabels'
import { useTrack } from '@/screens/track/useTrack'
import { joinLabels } from '@/utils/joinLabels'

interface TrackCardProps {
  statistics: TrackStatistics
  onPress: () => void
}

const TrackCard = ({ statistics, onPress }: TrackCardProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const track = useTrack(statistics.trackId)

  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <Stack gap="none" fill>
            <Text variant="title">{getTrackName(translate, track)}</Text>
            <Text variant="secondary">
              {joinLabels([
                translate('track.lastDriven', { date: formatter.formatDate(statistics.lastDate) }),
                formatTrackLength(formatter, track),
              ])}
            </Text>
          </Stack>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Row>
        <Row wrap justify="space-between">
          <Statistic
            label={translate('track.bestLap')}
            value={formatLapTime(statistics.bestLap.timeMs)}
            color="bestLap"
          />
          <Statistic
            label={translate('track.average')}
            value={formatLapTime(statistics.averageMs)}
          />
          <Statistic
            label={translate('track.laps')}
            value={formatter.formatNumber(statistics.lapCount)}
          />
        </Row>
      </Card>
    </Touchable>
  )
}

export default TrackCard
