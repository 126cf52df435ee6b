import { StackActions, useNavigation } from '@react-navigation/native'
import { Controller, type Resolver, useForm } from 'react-hook-form'

import Button from '@/components/Button'
import FormTextField from '@/components/form/FormTextField'
import SelectField from '@/components/form/SelectField'
import TextField from '@/components/form/TextField'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import {
  findProvincesByPostalCode,
  MAX_ADDRESS_FIELD_LENGTH,
  PROVINCES,
  type ShippingAddress,
  validateShippingAddress,
} from '@/domain/cartAddress'
import type { Translate } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useCheckoutState } from '@/screens/checkout/checkoutState'

const EMPTY_ADDRESS = { name: '', line1: '', line2: '', city: '', postalCode: '' }
const MAX_POSTAL_CODE_INPUT_LENGTH = 10

const TEXT_FIELDS = [
  { name: 'name', nextName: 'line1' },
  { name: 'line1', nextName: 'line2' },
  { name: 'line2', nextName: 'city' },
  { name: 'city', nextName: 'postalCode' },
] as const

// Android reads autoComplete and iOS reads textContentType. On Android, React Native maps the
// cross-platform 'address-line1' to the province and 'address-line2' to the city.
const AUTOFILL_PROPS = {
  name: { autoComplete: 'name', textContentType: 'name' },
  line1: { autoComplete: 'street-address', textContentType: 'streetAddressLine1' },
  line2: { autoComplete: 'postal-address-extended', textContentType: 'streetAddressLine2' },
  city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
} as const

const createResolver =
  (translate: Translate): Resolver<ShippingAddress> =>
  (values) => {
    const { address, errors } = validateShippingAddress(values)
    if (address) {
      return { values: address, errors: {} }
    }
    const fieldErrors = Object.entries(errors).map(([name, type]) => [
      name,
      { type, message: translate(`checkout.addressErrors.${type}`) },
    ])
    return { values: {}, errors: Object.fromEntries(fieldErrors) }
  }

const ShippingAddressScreen = ({ route }: RouteProps<'ShippingAddress'>) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const checkoutState = useCheckoutState()
  const { saveRecords } = useRecordActions()
  const { control, handleSubmit, setFocus, setValue, formState } = useForm<ShippingAddress>({
    defaultValues: checkoutState.shippingAddress ?? EMPTY_ADDRESS,
    resolver: createResolver(translate),
  })
  const leaveForm = useDiscardGuard(formState.isDirty)

  const provinceOptions = PROVINCES.map((value) => ({
    value,
    label: translate(`checkout.provinces.${value}`),
  })).sort((first, second) => first.label.localeCompare(second.label))

  const fillProvince = (postalCode: string) => {
    const [province, otherProvince] = findProvincesByPostalCode(postalCode)
    if (province && !otherProvince) {
      setValue('province', province, { shouldValidate: formState.isSubmitted })
    }
  }

  const submit = handleSubmit(async (shippingAddress) => {
    const record = { ...checkoutState, shippingAddress }
    if (await saveRecords([{ type: 'checkoutState', record }])) {
      // popTo replaces this screen when Checkout is not in the stack yet.
      leaveForm(() => navigation.dispatch(StackActions.popTo('Checkout', route.params)))
    }
  })

  return (
    <Screen
      title={translate('checkout.address.title')}
      footer={<Button label={translate('checkout.address.submit')} onPress={submit} />}
    >
      <Text variant="secondary">{translate('checkout.address.canadaOnly')}</Text>
      {TEXT_FIELDS.map(({ name, nextName }) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={translate(`checkout.address.${name}`)}
          labelDetail={name === 'line2' ? translate('common.optional') : undefined}
          maxLength={MAX_ADDRESS_FIELD_LENGTH}
          {...AUTOFILL_PROPS[name]}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(nextName)}
        />
      ))}
      <Controller
        control={control}
        name="postalCode"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('checkout.address.postalCode')}
            value={field.value}
            error={fieldState.error?.message}
            maxLength={MAX_POSTAL_CODE_INPUT_LENGTH}
            autoComplete="postal-code"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(text) => {
              fillProvince(text)
              field.onChange(text)
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="province"
        rules={{ deps: formState.isSubmitted ? ['postalCode'] : undefined }}
        render={({ field, fieldState }) => (
          <SelectField
            label={translate('checkout.address.province')}
            options={provinceOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  )
}

export default ShippingAddressScreen
