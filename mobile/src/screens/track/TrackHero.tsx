import { StyleSheet, View } from 'react-native'

import HeroPanel from '@/components/HeroPanel'
import Row from '@/components/Row'
import Statistic from '@/components/Statistic'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { LapStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import type { TrackInfo } from '@/domain/tracks'
import { formatTrackLength } from '@/screens/track/trackLabels'
import { joinLabels } from '@/utils/joinLabels'

interface TrackHeroProps {
  track: TrackInfo | undefined
  statistics: LapStatistics
}

const TrackHero = ({ track, statistics }: TrackHeroProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  return (
    <HeroPanel>
      <Statistic
        label={joinLabels([translate('track.bestLap'), formatTrackLength(formatter, track)])}
        value={formatLapTime(statistics.bestLap.timeMs)}
        variant="figureHero"
      />
      <Row wrap>
        <View style={styles.column}>
          <Statistic
            label={translate('track.average')}
            value={formatLapTime(statistics.averageMs)}
            variant="figureMedium"
          />
        </View>
        <View style={styles.column}>
          <Statistic
            label={translate('track.laps')}
            value={formatter.formatNumber(statistics.lapCount)}
            variant="figureMedium"
          />
        </View>
      </Row>
    </HeroPanel>
  )
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
})

export default TrackHero
