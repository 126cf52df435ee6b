import { type ReactNode, useCallback, useState } from 'react'
import { Keyboard } from 'react-native'

import ConfirmationDialog from '@/components/ConfirmationDialog'
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '@/context/ConfirmationContext'

interface PendingConfirmation {
  request: ConfirmationRequest
  resolve: (isConfirmed: boolean) => void
}

interface ConfirmationProviderProps {
  children: ReactNode
}

/** Shows requests one at a time, oldest first. */
const ConfirmationProvider = ({ children }: ConfirmationProviderProps) => {
  const [queue, setQueue] = useState<PendingConfirmation[]>([])
  const [current] = queue

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setQueue((pending) => [...pending, { request, resolve }]))
  }, [])

  const handleAnswer = (isConfirmed: boolean) => {
    setQueue((pending) => pending.filter((confirmation) => confirmation !== current))
    current?.resolve(isConfirmed)
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && <ConfirmationDialog request={current.request} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  )
}

export default ConfirmationProvider
