import { createLap } from '@test/recordFactories'

import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { SAMPLE_LOGS } from '../support/sampleLogs'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'

captureScreens('track log', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [...SAMPLE_GARAGE, ...SAMPLE_LOGS] })
  const { translate } = phone
  const chart = phone.page.getByTestId('progress-chart')
  await phone.openTab('Track')
  await capture(phone, 'track-list')

  await phone.press(/^Mont-Tremblant/)
  await capture(phone, 'track-detail')
  await phone.press(translate('track.tires'))
  await phone.select('Pilot Sport 4S')
  await phone.select(translate('track.orders.byDay'))
  await chart.click()
  await capture(phone, 'track-detail-filtered')
  await phone.press(translate('track.conditions'))
  await capture(phone, 'track-filter')
  await phone.select(translate('common.conditions.wet'))
  await capture(phone, 'track-detail-no-match')

  await phone.press(translate('track.clearFilters'))
  await phone.select(translate('track.orders.fastest'))
  await chart.click({ position: { x: 50, y: 60 } })
  await phone.press(/ · 1:57\.610/)
  await capture(phone, 'track-lap')
  await phone.getByText(translate('track.build.removed')).scrollIntoViewIfNeeded()
  await capture(phone, 'track-lap-build')
  await phone.press(translate('track.editLap'))
  await scrollDown(phone)
  await capture(phone, 'track-edit-lap')
  await phone.goBack()
  await phone.goBack()
  await scrollDown(phone, 1200)
  await capture(phone, 'track-detail-laps')

  await phone.press(translate('track.addLap'))
  await phone.getField(translate('track.lapTime')).pressSequentially('151904')
  await capture(phone, 'track-add-lap')
  await phone.press(translate('track.saveAndAddAnother'))
  await capture(phone, 'track-new-best')
  await phone.fill(translate('track.lapTime'), '51904')
  await capture(phone, 'track-suspicious-time')
})

captureScreens('first lap', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  const { translate } = phone
  await phone.openTab('Track')
  await capture(phone, 'track-empty')

  await phone.press(translate('track.addLap'))
  await phone.press(translate('common.save'))
  await capture(phone, 'track-add-lap-errors')
  await phone.openPicker(translate('track.track'))
  await capture(phone, 'track-picker')
  await phone.page.getByRole('searchbox').fill('Autocross Laval')
  await capture(phone, 'track-picker-no-results')
  await phone.press(translate('track.picker.addCustomTrack'))
  await phone.fill(translate('track.length'), '1,265')
  await capture(phone, 'track-new-track')
  await phone.press(translate('track.saveTrack'))

  await phone.fill(translate('track.lapTime'), '58300')
  await phone.press(translate('common.save'))
  await phone.press(/^Autocross Laval/)
  await capture(phone, 'track-detail-one-lap')
  await phone.press(translate('track.editTrack'))
  await capture(phone, 'track-edit-track')
})

captureScreens('track without laps', async ({ launchPhone, capture }) => {
  const { id, createdAt, updatedAt } = createLap()
  const track = { id, createdAt, updatedAt, name: 'Club Nord', lengthKm: 1.9, builtIn: false }
  const phone = await launchPhone({
    records: [
      { type: 'vehicle', record: GOLF_R },
      { type: 'track', record: track },
    ],
  })
  await phone.openTab('Track')
  await phone.setOffline(true)
  await capture(phone, 'track-offline')
  await phone.press(/^Club Nord/)
  await capture(phone, 'track-detail-empty')
})

captureScreens('track notices', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({
    records: [
      { type: 'vehicle', record: GOLF_R },
      { type: 'lap', record: createLap({ trackId: 'builtin-mont-tremblant', timeMs: 117_610 }) },
    ],
  })
  const { page, translate } = phone
  await phone.openTab('Track')
  await phone.press(/^Mont-Tremblant/)
  await phone.press(/1:57\.610/)
  await phone.getByText(translate('track.build.unchanged')).scrollIntoViewIfNeeded()
  await capture(phone, 'track-lap-build-unchanged')
  await phone.goBack()

  await phone.press(translate('track.addLap'))
  await phone.openPicker(translate('track.track'))
  await page.getByRole('searchbox').fill('Autocross Laval')
  await phone.press(translate('track.picker.addCustomTrack'))
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('localStorage is full', 'QuotaExceededError')
    }
  })
  await phone.press(translate('track.saveTrack'))
  await capture(phone, 'track-new-track-save-failed')
})
