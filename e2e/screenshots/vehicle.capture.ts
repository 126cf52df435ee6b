import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { createSamplePhoto } from '../support/samplePhoto'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'

captureScreens('add by VIN', async ({ launchPhone, capture }) => {
  const phone = await launchPhone()
  const { translate } = phone
  await phone.press(translate('garage.addFirstCar'))
  await capture(phone, 'vehicle-vin-empty')
  await phone.fill(translate('vehicle.vin'), 'WBSBL93424PN00001')
  await capture(phone, 'vehicle-vin-check-digit')
  await phone.fill(translate('vehicle.vin'), '11111111111111111')
  await phone.getByText(translate('errors.unsupported_make')).waitFor()
  await capture(phone, 'vehicle-vin-unsupported')
  await phone.fill(translate('vehicle.vin'), 'WBS8M9C51J5K00000')
  await phone.select(translate('vehicle.paintColors.red'))
  await phone.getField(translate('vehicle.vin')).scrollIntoViewIfNeeded()
  await capture(phone, 'vehicle-vin-decoded')
  await scrollDown(phone)
  await capture(phone, 'vehicle-vin-decoded-end')
  await phone.setOffline(true)
  await phone.fill(translate('vehicle.vin'), 'WBSBL93414PN00001')
  await capture(phone, 'vehicle-vin-offline')
  await phone.press(translate('vehicle.useManualTab'))
  await phone.pickOption(translate('vehicle.year'), '2011')
  await phone.openPicker(translate('vehicle.model'))
  await capture(phone, 'vehicle-manual-models')
  await phone.select(/^(3 Series|Série 3)$/)
  await capture(phone, 'vehicle-manual')
  await phone.press(translate('vehicle.notListed'))
  await capture(phone, 'vehicle-typed')
})

captureScreens('edit', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  const photo = await createSamplePhoto(phone.page)
  await phone.press(/Golf R/)
  await phone.press(translate('garage.editCar'))
  await capture(phone, 'vehicle-edit')
  await phone.press(translate('vehicle.photo'))
  await phone.pickFile(translate('common.picker.choosePhoto'), photo)
  await phone.page.getByTestId('vehicle-photo').waitFor()
  await phone.press(translate('common.save'))
  await capture(phone, 'vehicle-photo-dashboard')
  await phone.goBack()
  await capture(phone, 'vehicle-photo-garage')
})

captureScreens('VIN request states', async ({ launchPhone, capture }) => {
  const phone = await launchPhone()
  const { page, translate } = phone
  await phone.press(translate('garage.addFirstCar'))
  await page.route('**/vin/*', () => undefined)
  await phone.fill(translate('vehicle.vin'), 'WBS8M9C51J5K00000')
  await capture(phone, 'vehicle-vin-loading')
  await page.route('**/vin/*', (route) => route.abort())
  await phone.fill(translate('vehicle.vin'), 'WBSBL93414PN00001')
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'vehicle-vin-error')
})

captureScreens('VIN notices', async ({ launchPhone, capture }) => {
  const vin = 'WBS8M9C51J5K00000'
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: { ...GOLF_R, vin } }] })
  const { page, translate } = phone
  await phone.press(translate('garage.addCar'))
  await phone.fill(translate('vehicle.vin'), vin)
  await phone.getByText(translate('vehicle.duplicateVin')).waitFor()
  await capture(phone, 'vehicle-vin-duplicate')
  await page.route('**/vin/*', (route) =>
    route.fulfill({ json: { year: 2004, make: 'BMW', model: '3 Series', trims: [] } }),
  )
  await phone.fill(translate('vehicle.vin'), 'WBSBL93414PN00001')
  await phone.getButton(translate('vehicle.useManualTab')).waitFor()
  await capture(phone, 'vehicle-vin-without-trim')
})
