import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'
import { swipeLeft } from '../support/swipe'

captureScreens('modified car', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await phone.press(/Golf R/)
  await phone.press(new RegExp(`^${translate('parts.systems.Engine')}`))
  await capture(phone, 'build-system')
  await phone.goBack()
  await phone.press(new RegExp(`^${translate('build.title')}`))
  await swipeLeft(phone.getButton(/Track pads|Plaquettes de piste/))
  await capture(phone, 'build-list')
  await phone.press(translate('build.actions.install'))
  await capture(phone, 'build-install')
  await phone.goBack()
  await phone.press(/stage 1/i)
  await capture(phone, 'build-part')
  await phone.press(translate('build.actions.reinstall'))
  await capture(phone, 'build-replace-confirmation')
  await phone.press(translate('common.cancel'))
  await phone.press(translate('build.editPart'))
  await capture(phone, 'build-part-edit')
})

captureScreens('stock car', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await phone.press(/Carrera/)
  await phone.press(new RegExp(`^${translate('parts.systems.Braking')}`))
  await capture(phone, 'build-system-stock')
  await phone.goBack()
  await phone.press(new RegExp(`^${translate('build.title')}`))
  await capture(phone, 'build-list-empty')
  await phone.press(translate('build.addCustomPart'))
  await phone.fill(translate('build.powerChange'), '12,3,4')
  await phone.press(translate('common.save'))
  await capture(phone, 'build-part-errors')
  await phone.goBack()
  await capture(phone, 'build-discard-confirmation')
})
