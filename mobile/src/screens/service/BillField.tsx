import { useState } from 'react'

import ActionSheet from '@/components/ActionSheet'
import Button from '@/components/Button'
import Field from '@/components/form/Field'
import FieldRow from '@/components/form/FieldRow'
import { useAttachmentPicker } from '@/components/useAttachmentPicker'
import { useTranslate } from '@/context/SettingsContext'
import BillPreview from '@/screens/service/BillPreview'

interface BillFieldProps {
  fileName: string | null
  onChange: (fileName: string | null) => void
}

const BillField = ({ fileName, onChange }: BillFieldProps) => {
  const translate = useTranslate()
  const pickerActions = useAttachmentPicker({ allowsPdf: true, onPicked: onChange })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Field label={translate('service.bill.title')} labelDetail={translate('service.bill.limits')}>
      {fileName ? (
        <>
          <BillPreview fileName={fileName} />
          <FieldRow>
            <Button
              variant="text"
              label={translate('service.bill.replace')}
              onPress={() => setIsSheetOpen(true)}
            />
            <Button
              variant="text"
              label={translate('service.bill.remove')}
              onPress={() => onChange(null)}
            />
          </FieldRow>
        </>
      ) : (
        <Button
          variant="secondary"
          icon="paperclip"
          label={translate('service.bill.attach')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ActionSheet
          title={translate('service.bill.attach')}
          actions={pickerActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  )
}

export default BillField
