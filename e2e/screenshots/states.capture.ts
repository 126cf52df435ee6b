import { randomUUID } from 'node:crypto'

import { createServiceEntry } from '@test/recordFactories'

import { openSyncStatus, registerAccount, signIn } from '../support/account'
import { openCart } from '../support/checkout'
import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { SAMPLE_LOGS } from '../support/sampleLogs'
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

captureScreens('missing record', async ({ launchPhone, capture, api }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await signIn(phone, account)
  await phone.press(/Golf R/)
  await phone.press(new RegExp(`^${translate('build.title')}`))

  const deletedAt = new Date().toISOString()
  await api.post('/sync', {
    headers: account.headers,
    data: { records: [{ type: 'vehicle', id: GOLF_R.id, updatedAt: deletedAt, deletedAt }] },
  })
  await phone.getByText(translate('garage.missingRecordTitle')).last().waitFor()
  await capture(phone, 'missing-record')
})

captureScreens('expired session', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { page, translate } = phone
  await signIn(phone, await registerAccount(api))
  await openSyncStatus(phone)
  await page.route(/\/(sync\?|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { code: 'invalid_token', message: '' } }),
  )
  await phone.press(translate('account.sync.syncNow'))
  await phone.getButton(translate('account.signIn')).waitFor()
  await capture(phone, 'account-session-expired')
  await phone.press(translate('account.signIn'))
  await capture(phone, 'account-sign-in-expired')
})

captureScreens('storage failures', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { page, translate } = phone
  await phone.openTab('Service')
  await phone.press(translate('service.addEntry'))
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('localStorage is full', 'QuotaExceededError')
    }
  })
  await phone.press(translate('common.save'))
  await phone.getByText(translate('common.saveFailed')).waitFor()
  await capture(phone, 'storage-full')

  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('localStorage cannot list its keys')
    }
  })
  await phone.restart()
  await phone.getByText(translate('common.crash.storage')).waitFor()
  await capture(phone, 'storage-unreadable')
})

captureScreens('history loading', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [...SAMPLE_GARAGE, ...SAMPLE_LOGS] })
  const { page, translate } = phone
  // AsyncStorage resolves with the result of getItem, so the read of a lap stays pending.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype
    Object.assign(Storage.prototype, {
      getItem(key: string) {
        return key.includes(':lap:') ? new Promise(() => undefined) : getItem.call(this, key)
      },
    })
  })
  await phone.restart()
  await phone.openTab('Service')
  await capture(phone, 'service-loading')
  await phone.openTab('Track')
  await capture(phone, 'track-loading')
  await phone.press(translate('track.importLaps'))
  await capture(phone, 'import-loading')
  await phone.goBack()
  await phone.openTab('Assistant')
  await capture(phone, 'assistant-loading')
  await openCart(phone)
  await capture(phone, 'cart-loading')
  await phone.restart()
  await phone.press(/Golf R/)
  await phone.getButton(new RegExp(translate('garage.exportPdf'))).scrollIntoViewIfNeeded()
  await capture(phone, 'garage-dashboard-loading')
  await phone.press(new RegExp(translate('garage.exportPdf')))
  await capture(phone, 'export-loading')
})

captureScreens('bill loading', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { page, translate } = phone
  const account = await registerAccount(api)
  await signIn(phone, account)
  await page.route('**/attachments/*', () => undefined)
  const entry = createServiceEntry({ type: 'brakes', attachmentUri: `${randomUUID()}.jpg` })
  const { id, updatedAt, ...data } = entry
  await api.post('/sync', {
    headers: account.headers,
    data: { records: [{ type: 'serviceEntry', id, updatedAt, data }] },
    failOnStatusCode: true,
  })
  await phone.openTab('Service')
  await phone.press(new RegExp(`^${translate('common.serviceTypes.brakes')}, `))
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded()
  await capture(phone, 'service-entry-bill-loading')
})

captureScreens('render crash', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await phone.page.addInitScript(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get: () => {
        throw new Error('Intl.NumberFormat cannot format')
      },
    })
  })
  await phone.restart()
  await phone.getByText(phone.translate('common.crash.render')).waitFor()
  await capture(phone, 'render-crash')
})
