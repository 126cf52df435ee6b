import { createLap, createServiceEntry, createVehicle } from '@test/recordFactories'

import { openSyncStatus, registerAccount, signIn, submitCredentials } from '../support/account'
import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'

captureScreens('sign-in', async ({ launchPhone, capture, api }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await openSyncStatus(phone)
  await capture(phone, 'account-sync-signed-out')
  await phone.press(translate('account.signIn'))
  await capture(phone, 'account-sign-in')
  await submitCredentials(phone, { email: 'owner', password: 'short' }, 'createAccount')
  await capture(phone, 'account-create-errors')
  await submitCredentials(phone, { ...account, password: 'wrong password' })
  await phone.getByText(translate('errors.invalid_credentials')).waitFor()
  await capture(phone, 'account-sign-in-refused')

  await phone.press(translate('account.reset.link'))
  await capture(phone, 'account-reset')
  await phone.press(translate('account.reset.send'))
  await phone.getByText(translate('account.reset.sentTitle')).waitFor()
  await capture(phone, 'account-reset-sent')
  await phone.press(translate('account.reset.back'))

  await phone.setOffline(true)
  await capture(phone, 'account-sign-in-offline')
  await phone.setOffline(false)
  await submitCredentials(phone, account)
  await phone.getByText(translate('account.upload.title')).waitFor()
  await capture(phone, 'account-upload-prompt')
  await phone.press(translate('account.upload.decline'))
  await capture(phone, 'account-erase-prompt')
  await phone.press(translate('account.staySignedOut'))
  await submitCredentials(phone, account)
  await phone.press(translate('account.upload.confirm'))
  await phone.getByText(translate('account.sync.details.synced')).waitFor()
  await capture(phone, 'account-sync')

  await phone.page.route('**/sync?*', (route) => route.abort())
  await phone.press(translate('account.sync.syncNow'))
  await phone.getByText(translate('account.sync.phases.failed')).waitFor()
  await capture(phone, 'account-sync-failed')
  await phone.setOffline(true)
  await phone.goBack()
  await capture(phone, 'account-garage-offline')
})

captureScreens('account settings', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { translate } = phone
  await signIn(phone, await registerAccount(api))
  await phone.press(translate('settings.title'))
  await capture(phone, 'account-settings')
  await phone.press(translate('account.deleteData.action'))
  await capture(phone, 'account-delete-confirmation')
  await phone.press(translate('common.cancel'))
  await phone.press(translate('account.signOut.action'))
  await capture(phone, 'account-sign-out-confirmation')
  await phone.press(translate('account.signOut.action'))

  await phone.press(new RegExp(`^${translate('account.signIn')}`))
  await submitCredentials(phone, await registerAccount(api))
  await phone.getByText(translate('account.switchAccount.title')).waitFor()
  await capture(phone, 'account-switch-prompt')

  // The first page of a large restore arrives, and the second one never does.
  await phone.page.route('**/sync*', async (route) => {
    if (!route.request().url().includes('since')) {
      const json = {
        records: Array.from({ length: 1000 }, (_item, index) => ({
          type: 'lap',
          id: `lap-${index}`,
          updatedAt: '2026-01-01T00:00:00.000Z',
          data: createLap(),
        })),
        cursor: '1000',
        hasMore: true,
        remainingCount: 1480,
        dataEpoch: 0,
        serverTime: new Date().toISOString(),
      }
      await route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } })
    }
  })
  await phone.press(translate('account.switchAccount.confirm'))
  await phone.page.locator('[role=progressbar][aria-valuenow="40"]').last().waitFor()
  await capture(phone, 'account-restore')
})

captureScreens('needs attention', async ({ launchPhone, capture, api }) => {
  const account = await registerAccount(api)
  const deletedCar = createVehicle({ id: 'deleted', year: 2016, make: 'BMW', model: 'M2' })
  const deletedAt = '2026-01-01T00:00:00.000Z'
  await api.post('/sync', {
    headers: account.headers,
    data: { records: [{ type: 'vehicle', id: deletedCar.id, updatedAt: deletedAt, deletedAt }] },
  })
  const phone = await launchPhone({
    records: [
      ...SAMPLE_GARAGE,
      { type: 'vehicle', record: deletedCar },
      { type: 'lap', record: createLap({ vehicleId: deletedCar.id }) },
      { type: 'lap', record: createLap({ timeMs: 15_200 }) },
      { type: 'serviceEntry', record: createServiceEntry({ attachmentUri: 'missing.pdf' }) },
    ],
  })
  const { translate } = phone
  await phone.page.evaluate("localStorage.setItem('rennbuch:v1:first:lap:damaged', '{')")
  await phone.restart()
  await openSyncStatus(phone)
  await phone.press(translate('account.signIn'))
  await submitCredentials(phone, account)
  await phone.press(translate('account.upload.confirm'))
  await phone.getButton(translate('account.attention.removeFile')).waitFor()
  await capture(phone, 'account-attention')
  await phone.getButton(translate('account.attention.download')).scrollIntoViewIfNeeded()
  await capture(phone, 'account-attention-end')
  await phone.goBack()
  await capture(phone, 'account-garage-attention')
  await phone.press(translate('account.attention.review'))
  await phone.press(translate('account.attention.saveAsCopy'))
  await capture(phone, 'account-attention-choose-car')
})

captureScreens('failed restore', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone()
  const { page, translate } = phone
  await page.route('**/sync*', (route) => route.abort())
  await openSyncStatus(phone)
  await phone.press(translate('account.signIn'))
  await submitCredentials(phone, await registerAccount(api))
  await phone.getByText(translate('account.sync.phases.failed')).waitFor()
  await phone.goBack()
  await phone.getByText(translate('account.restore.failed')).waitFor()
  await capture(phone, 'account-restore-failed')
})

captureScreens('failed sync with a refused record', async ({ launchPhone, capture, api }) => {
  const phone = await launchPhone({
    records: [...SAMPLE_GARAGE, { type: 'lap', record: createLap({ timeMs: 15_200 }) }],
  })
  const { page, translate } = phone
  await openSyncStatus(phone)
  await phone.press(translate('account.signIn'))
  await submitCredentials(phone, await registerAccount(api))
  await phone.press(translate('account.upload.confirm'))
  await phone.getByText(translate('account.sync.phases.needsAttention')).first().waitFor()
  await page.route('**/sync*', (route) => route.abort())
  await phone.press(translate('account.sync.syncNow'))
  await phone.getButton(translate('account.sync.syncNow')).waitFor({ state: 'hidden' })
  await capture(phone, 'account-attention-sync-failed')
})
