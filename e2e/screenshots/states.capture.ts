import { registerAccount, signIn } from '../support/account'
import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'

const ORDER_LIST_REQUEST = /\/orders(\?|$)/

captureScreens('order history states', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  const { page, translate } = phone
  await signIn(phone, await registerAccount(api))
  await page.route(ORDER_LIST_REQUEST, () => undefined)
  await phone.press(translate('settings.title'))
  await phone.press(new RegExp(translate('account.section.orders')))
  await capture(phone, 'orders-loading')
  await page.route(ORDER_LIST_REQUEST, (route) => route.abort())
  await phone.restart()
  await phone.press(translate('settings.title'))
  await phone.press(new RegExp(translate('account.section.orders')))
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'orders-error')
  await phone.setOffline(true)
  await capture(phone, 'orders-offline')
})

captureScreens('overlays', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await phone.openTab('Service')
  await phone.press(/Golf R/)
  await capture(phone, 'garage-switcher')
  await phone.select(/Carrera/)
  await capture(phone, 'garage-switcher-long-name')
  await phone.press(translate('service.addEntry'))
  await phone.press(translate('service.bill.attach'))
  await phone.press(new RegExp(translate('common.picker.takePhoto')))
  await phone.getByText(translate('common.picker.permissionTitle')).waitFor()
  await capture(phone, 'service-camera-denied')
})
