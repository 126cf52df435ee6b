import { useMemo } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useRecordActions } from '@/components/useRecordActions'
import VehicleSwitcher from '@/components/VehicleSwitcher'
import { useTranslate } from '@/context/SettingsContext'
import { MAX_QUESTION_LENGTH, sortMessages } from '@/domain/chat'
import type { Vehicle } from '@/domain/records'
import { getVehicleName } from '@/domain/vehicle'
import Composer from '@/screens/assistant/Composer'
import StatusBanner from '@/screens/assistant/StatusBanner'
import SuggestionChips from '@/screens/assistant/SuggestionChips'
import Thread from '@/screens/assistant/Thread'
import { useAskAssistant } from '@/screens/assistant/useAskAssistant'
import { useQuota } from '@/screens/assistant/useQuota'
import { useSuggestions } from '@/screens/assistant/useSuggestions'
import Welcome from '@/screens/assistant/Welcome'
import { useIsHistoryLoaded, useVehicleRecords } from '@/store/recordHooks'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'
import { useIsOnline } from '@/utils/connectivity'

interface ConversationProps {
  vehicle: Vehicle
  draft: string
  onDraftChange: (draft: string) => void
}

const Conversation = ({ vehicle, draft, onDraftChange }: ConversationProps) => {
  const translate = useTranslate()
  const isTextLarge = useIsTextLarge()
  const isOnline = useIsOnline()
  const isHistoryLoaded = useIsHistoryLoaded()
  const { deleteWithUndo } = useRecordActions()
  const storedMessages = useVehicleRecords('chatMessage', vehicle.id)
  const messages = useMemo(() => sortMessages(storedMessages), [storedMessages])
  const question = draft.trim()
  const { ask, retry, pendingQuestion, error } = useAskAssistant(
    vehicle,
    messages,
    (answeredQuestion, answerText) => {
      AccessibilityInfo.announceForAccessibility(answerText)
      if (answeredQuestion === question) {
        onDraftChange('')
      }
    },
  )
  const quota = useQuota(error)
  const suggestions = useSuggestions(vehicle, messages)

  const vehicleName = getVehicleName(vehicle)
  const isPending = pendingQuestion !== null
  const canAsk = isOnline && isHistoryLoaded && !isPending && quota?.remainingCount !== 0
  const canSend = canAsk && question !== '' && question.length <= MAX_QUESTION_LENGTH

  const askQuestion = (text: string) => {
    Keyboard.dismiss()
    ask(text)
  }

  const clearThread = () =>
    deleteWithUndo(
      messages.map(({ id }) => ({ type: 'chatMessage', id })),
      translate('assistant.cleared'),
    )

  // With large text, a fixed banner would leave the thread no room, so it scrolls with the content.
  const disclaimer = (
    <View style={styles.section}>
      <Banner message={translate('assistant.disclaimer')} />
    </View>
  )
  const header = isTextLarge ? disclaimer : null

  const renderContent = () => {
    if (!isHistoryLoaded) {
      return (
        <View style={styles.section}>
          <Skeleton heights={[44, 160, 96]} />
        </View>
      )
    }
    if (messages.length === 0 && !isPending) {
      const onAsk = canAsk ? askQuestion : undefined
      return (
        <Welcome
          header={header}
          vehicleName={vehicleName}
          suggestions={suggestions}
          onAsk={onAsk}
        />
      )
    }
    return (
      <Thread
        header={header}
        messages={messages}
        pendingQuestion={pendingQuestion}
        onClear={clearThread}
      />
    )
  }

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translate('common.tabs.Assistant')}
      isLastActionFilled
      actions={<VehicleSwitcher />}
      footer={
        <>
          <StatusBanner
            isOnline={isOnline}
            quota={quota}
            questionLength={question.length}
            error={error}
            onRetry={retry}
          />
          {canAsk && messages.length > 0 && question === '' && (
            <SuggestionChips suggestions={suggestions} onAsk={askQuestion} />
          )}
          <Composer
            text={pendingQuestion === question ? '' : draft}
            vehicleName={vehicleName}
            remainingCount={quota?.remainingCount}
            isEditable={!isPending}
            onChangeText={onDraftChange}
            onSend={canSend ? () => askQuestion(question) : undefined}
          />
        </>
      }
    >
      {!isTextLarge && disclaimer}
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.xs },
})

export default Conversation
