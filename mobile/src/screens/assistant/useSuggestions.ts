import { useTranslate } from '@/context/SettingsContext'
import type { ChatMessage } from '@/domain/chat'
import { listSuggestionKeys } from '@/domain/chatSuggestions'
import type { Vehicle } from '@/domain/records'
import { useReminders } from '@/screens/service/useReminders'
import { useVehicleRecords } from '@/store/recordHooks'

const RECENT_MESSAGE_COUNT = 6

/** Returns the last answer's follow-ups, then the build's questions that were not just asked. */
export const useSuggestions = (vehicle: Vehicle, messages: readonly ChatMessage[]): string[] => {
  const translate = useTranslate()
  const parts = useVehicleRecords('buildPart', vehicle.id)
  const laps = useVehicleRecords('lap', vehicle.id)
  const reminders = useReminders(vehicle)

  const recentTexts = messages.slice(-RECENT_MESSAGE_COUNT).map((message) => message.text)
  const buildQuestions = listSuggestionKeys({ parts, laps, reminders })
    .map((key) => translate(`assistant.suggestions.${key}`))
    .filter((question) => !recentTexts.includes(question))
  return [...new Set([...(messages.at(-1)?.suggestions ?? []), ...buildQuestions])]
}
