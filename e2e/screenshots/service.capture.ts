import { createBillPhoto } from '../support/sampleBill'
import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { SAMPLE_LOGS } from '../support/sampleLogs'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'

captureScreens('service log', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [...SAMPLE_GARAGE, ...SAMPLE_LOGS] })
  const { translate } = phone
  const billPhoto = await createBillPhoto(phone.page)
  await phone.openTab('Service')
  await capture(phone, 'service-list')

  await phone.press(new RegExp(`^${translate('service.remindersAndOdometer')}`))
  await capture(phone, 'service-reminders')
  await scrollDown(phone)
  await capture(phone, 'service-reminders-end')
  await phone.goBack()

  await phone.press(new RegExp(`^${translate('common.serviceTypes.brakes')}, `))
  await capture(phone, 'service-entry-bill-unavailable')
  await phone.goBack()

  await phone.press(translate('service.addEntry'))
  await capture(phone, 'service-add-entry')
  await phone.openPicker(translate('common.date'))
  await capture(phone, 'service-date-picker')
  await phone.press(translate('common.done'))
  await phone.fill(translate('common.odometer'), '845000')
  await phone.fill(translate('service.cost'), '178,85')
  await phone.press('Atelier Nord')
  await phone.press(translate('service.bill.attach'))
  await capture(phone, 'service-attach-bill')
  await phone.pickFile(new RegExp(translate('common.picker.choosePhoto')), billPhoto)
  await phone.getButton(translate('service.bill.remove')).scrollIntoViewIfNeeded()
  await capture(phone, 'service-add-entry-filled')
  await phone.press(translate('common.save'))
  await capture(phone, 'service-odometer-check')
  await phone.press(translate('service.odometerCheck.confirm'))

  await phone.setOffline(true)
  await capture(phone, 'service-offline-overdue')
  await phone.press(
    new RegExp(`^${translate('common.serviceTypes.oil')}, .*${translate('service.bill.attached')}`),
  )
  await capture(phone, 'service-entry')
  await phone.press(translate('service.editEntry'))
  await capture(phone, 'service-edit-entry')
  await phone.goBack()
  await phone.goBack()
  await scrollDown(phone)
  await capture(phone, 'service-list-end')
})

captureScreens('empty service log', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  await phone.openTab('Service')
  await capture(phone, 'service-empty')
})
