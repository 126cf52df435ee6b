import { useState } from 'react'

import Button from '@/components/Button'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import type { RowError } from '@/importers/types'
import { joinLabels } from '@/utils/joinLabels'

const INITIAL_ERROR_COUNT = 3
const ERROR_COUNT_INCREMENT = 25
const MAX_VALUE_LENGTH = 60

interface RowErrorListProps {
  errors: RowError[]
}

const truncateValue = (value: string): string =>
  value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value

const RowErrorList = ({ errors }: RowErrorListProps) => {
  const translate = useTranslate()
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT)

  if (errors.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={translate('transfer.import.badRows')}
        detail={String(new Set(errors.map((error) => error.lineNumber)).size)}
      />
      <ListGroup>
        {errors.slice(0, visibleCount).map(({ rowNumber, lineNumber, columnName, value, code }) => (
          <ListRow
            key={`${lineNumber}:${columnName}`}
            icon="alert-circle-outline"
            color="error"
            title={joinLabels([translate('transfer.import.row', { rowNumber }), columnName])}
            subtitle={translate(`transfer.import.rowErrors.${code}`, {
              value: truncateValue(value),
            })}
          >
            {lineNumber !== rowNumber && (
              <Text variant="caption">{translate('transfer.import.line', { lineNumber })}</Text>
            )}
          </ListRow>
        ))}
        {errors.length > visibleCount && (
          <Button
            variant="text"
            label={translate('transfer.import.showMoreErrors')}
            onPress={() => setVisibleCount(visibleCount + ERROR_COUNT_INCREMENT)}
          />
        )}
      </ListGroup>
      <Text variant="caption">{translate('transfer.import.badRowsHint')}</Text>
    </>
  )
}

export default RowErrorList
