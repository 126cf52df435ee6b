import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { createSamplePhoto } from '../support/samplePhoto'
import { captureScreens } from '../support/screenshots'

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
