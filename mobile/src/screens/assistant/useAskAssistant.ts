import { useMutation } from '@tanstack/react-query'

import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import { getToday } from '@/domain/calendarDate'
import { catalogPartSchema } from '@/domain/catalog'
import { type ChatMessage, getNextSequence, MAX_THREAD_LENGTH } from '@/domain/chat'
import type { Draft, Vehicle } from '@/domain/records'
import { createAssistantRequest } from '@/screens/assistant/assistantRequest'
import { askAssistant, type AssistantResponse } from '@/services/assistantService'
import { useRecordStore } from '@/store/recordHooks'
import { createRecordId } from '@/utils/ids'

interface AssistantMutation {
  ask: (question: string) => void
  /** Sends the failed question again. */
  retry: () => void
  pendingQuestion: string | null
  error: unknown
}

/**
 * Sends a question, then saves it together with its answer, so a failed request leaves the thread
 * unchanged. `onAnswered` follows the save. `messages` is oldest first.
 */
export const useAskAssistant = (
  vehicle: Vehicle,
  messages: readonly ChatMessage[],
  onAnswered: (question: string, answerText: string) => void,
): AssistantMutation => {
  const client = useApiClient()
  const store = useRecordStore()
  const { saveRecords } = useRecordActions()
  const { locale, units } = useFormatter()
  const userId = useAccount().account?.userId ?? null

  const saveExchange = (text: string, response: AssistantResponse) => {
    const question: Draft<ChatMessage> = {
      id: createRecordId(),
      vehicleId: vehicle.id,
      sequence: getNextSequence(store.getVehicleRecords('chatMessage', vehicle.id), Date.now()),
      role: 'user',
      text,
      parts: [],
      highlights: [],
      suggestions: [],
      quota: null,
      createdAt: new Date().toISOString(),
    }
    const answer: Draft<ChatMessage> = {
      ...question,
      id: createRecordId(),
      sequence: question.sequence + 1,
      role: 'assistant',
      text: response.text,
      parts: response.parts.map((item) => catalogPartSchema.parse(item)),
      highlights: response.highlights,
      suggestions: response.suggestions,
      quota: {
        userId,
        remainingCount: response.remainingMessageCount,
        resetsAt: response.resetsAt,
      },
    }
    return saveRecords([
      { type: 'chatMessage', record: question },
      { type: 'chatMessage', record: answer },
    ])
  }

  const sendQuestion = async (question: string) => {
    const request = createAssistantRequest(question, {
      locale,
      units,
      vehicle,
      messages,
      parts: store.getVehicleRecords('buildPart', vehicle.id),
      laps: store.getVehicleRecords('lap', vehicle.id),
      serviceEntries: store.getVehicleRecords('serviceEntry', vehicle.id),
      customTracks: store.getRecords('track'),
      today: getToday(),
    })
    const response = await askAssistant(client, request)
    const isVehicleDeleted = store.getRecord('vehicle', vehicle.id) === undefined
    if (isVehicleDeleted || !(await saveExchange(question, response))) {
      return
    }
    onAnswered(question, response.text)
    const expiredMessages = messages.slice(0, -(MAX_THREAD_LENGTH - 2))
    if (expiredMessages.length > 0) {
      await store.deleteRecords(expiredMessages.map(({ id }) => ({ type: 'chatMessage', id })))
    }
  }

  // Offline, the request fails at once instead of waiting for a connection.
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ question }: { question: string; lastMessageId?: string }) =>
      sendQuestion(question),
    networkMode: 'always',
  })
  const lastMessageId = messages.at(-1)?.id
  const ask = (question: string) => mutate({ question, lastMessageId })

  return {
    ask,
    retry: () => variables && ask(variables.question),
    // The saved answer renders before the mutation settles.
    pendingQuestion:
      isPending && variables.lastMessageId === lastMessageId ? variables.question : null,
    error,
  }
}
