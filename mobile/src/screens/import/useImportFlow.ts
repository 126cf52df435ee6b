import { useEffect, useRef, useState } from 'react'

import { usePlatform } from '@/context/PlatformContext'
import { ImportError, type ImportErrorCode } from '@/importers/importError'
import { parseImportFile, parseImportText } from '@/importers/parseImport'
import type { ParsedImport } from '@/importers/types'

export type ImportFailure = Exclude<ImportErrorCode, 'cancelled'> | 'unreadable'

export type ImportStep =
  | { name: 'source'; failure: ImportFailure | null }
  | { name: 'reading'; fileName: string; fraction: number }
  | { name: 'preview'; fileName: string | null; parsedImport: ParsedImport }
  | { name: 'done'; importId: string }

const FIRST_STEP: ImportStep = { name: 'source', failure: null }

export const useImportFlow = () => {
  const { pickers, crashReporter } = usePlatform()
  const [step, setStep] = useState<ImportStep>(FIRST_STEP)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  const showFailure = (error: unknown) => {
    if (!(error instanceof ImportError)) {
      crashReporter.reportError(error, { operation: 'readImportFile' })
      setStep({ name: 'source', failure: 'unreadable' })
    } else if (error.code !== 'cancelled') {
      setStep({ name: 'source', failure: error.code })
    }
  }

  const readFile = async () => {
    const file = await pickers.pickImportFile()
    if (!file) return
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const showProgress = (fraction: number) => {
      if (!signal.aborted) setStep({ name: 'reading', fileName: file.name, fraction })
    }
    showProgress(0)
    const parsedImport = await parseImportFile(file, { signal, onProgress: showProgress })
    if (!signal.aborted) setStep({ name: 'preview', fileName: file.name, parsedImport })
  }

  return {
    step,
    chooseFile: () => void readFile().catch(showFailure),
    previewText: (text: string) => {
      try {
        setStep({ name: 'preview', fileName: null, parsedImport: parseImportText(text) })
      } catch (error) {
        showFailure(error)
      }
    },
    restart: () => {
      controllerRef.current?.abort()
      setStep(FIRST_STEP)
    },
    finish: (importId: string) => setStep({ name: 'done', importId }),
  }
}
