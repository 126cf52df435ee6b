import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'

import App from '@/App'
import { writeSettings } from '@/context/settingsStorage'
import type { RecordsByType, RecordType } from '@/domain/records'
import { createDefaultSettings, type Settings } from '@/domain/settings'
import type { TabParamList } from '@/navigation/types'
import type { Platform } from '@/platform/types'
import { RecordStore } from '@/store/recordStore'
import type { TypedDraft } from '@/store/recordTypes'
import { createFakeServer, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createTestPlatform } from '@test/createTestPlatform'
import { openRecordStore } from '@test/openRecordStore'
import { seedGarage } from '@test/seedGarage'

configure({ asyncUtilTimeout: 15_000 })

beforeEach(async () => {
  onlineManager.setOnline(true)
  await AsyncStorage.clear()
})

const scheduleDeletionSpy = jest.spyOn(RecordStore.prototype, 'scheduleDeletion')

// A deletion's timer outlives the app. It would write to the next test's storage, or keep Jest running.
afterEach(() => {
  scheduleDeletionSpy.mock.results.forEach(({ value }) => value.undo())
  scheduleDeletionSpy.mockClear()
})

interface RenderOptions {
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>
  records?: TypedDraft[]
  isSignedIn?: boolean
  server?: FakeServer
  platform?: Partial<Platform>
}

export interface RenderedApp {
  platform: Platform
  server: FakeServer
  setOnline: (isOnline: boolean) => Promise<void>
  /** Ends the app and launches it again on the same storage. */
  restart: () => Promise<void>
}

const launchApp = async (platform: Platform) => {
  render(<App platform={platform} />)
  await screen.findAllByRole('heading')
}

/** Launches the whole app against the fake server, and waits for its first screen. */
export const renderApp = async (options: RenderOptions = {}): Promise<RenderedApp> => {
  const { server = createFakeServer(), records, isSignedIn } = options
  const platform = { ...createTestPlatform(server.network), ...options.platform }
  await writeSettings({
    ...createDefaultSettings('en', 'CA'),
    hasCompletedOnboarding: true,
    ...options.settings,
  })
  await seedGarage({ platform, server, records, isSignedIn })
  await launchApp(platform)

  return {
    platform,
    server,
    setOnline: (isOnline) =>
      act(async () => {
        server.isReachable = isOnline
        onlineManager.setOnline(isOnline)
      }),
    restart: async () => {
      screen.unmount()
      await launchApp(platform)
    },
  }
}

/** Reads the first account's records from storage, as a new launch would. */
export const readStoredRecords = async <Type extends RecordType>(
  type: Type,
): Promise<readonly RecordsByType[Type][]> => {
  const store = await openRecordStore(AsyncStorage)
  await store.database.loadHistory()
  return store.getRecords(type)
}

const pressLastMatch = async (role: 'button' | 'radio', name: string | RegExp) => {
  const matches = await screen.findAllByRole(role, { name })
  // fireEvent returns the handler's promise, which can be waiting for a dialog.
  await act(async () => void fireEvent.press(matches[matches.length - 1]!))
}

/** Of equal names, an open sheet's or dialog's button is pressed. */
export const press = (name: string | RegExp): Promise<void> => pressLastMatch('button', name)

/** Selects a chip, a segment or a row of an option sheet. */
export const select = (name: string | RegExp): Promise<void> => pressLastMatch('radio', name)

export const fill = async (label: string, text: string): Promise<void> => {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

export const pickOption = async (label: string, option: string | RegExp): Promise<void> => {
  await press(new RegExp(`^${label}, `))
  await select(option)
}

export const pickDate = async (label: string, date: string): Promise<void> => {
  await press(new RegExp(`^${label}, `))
  await act(async () => fireEvent.changeText(screen.getByTestId('date-input'), date))
}

export const openTab = async (tabName: keyof TabParamList): Promise<void> => {
  const tab = await screen.findByTestId(`tab-${tabName}`)
  await act(async () => fireEvent.press(tab))
}
