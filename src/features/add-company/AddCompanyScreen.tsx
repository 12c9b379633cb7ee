import type { ReactElement } from 'react'
import { View } from 'react-native'
import { MAX_COMPANY_NAME_LENGTH } from '@/core/domain/cleanup/cleanup.schema'
import { AppText } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { ContactMatches } from '@/shared/components/company/ContactMatches'
import { DiscardGuard } from '@/shared/components/DiscardGuard'
import { LITERAL_INPUT_PROPS, TextField } from '@/shared/components/TextField'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { CatalogMatches } from './components/CatalogMatches'
import { useCustomCompanyForm } from './hooks/useCustomCompanyForm'

export function AddCompanyScreen(): ReactElement {
  const {
    form,
    errors,
    hasUnsavedText,
    changeForm,
    prefillFromWebsite,
    openCatalogCompany,
    submitForm,
  } = useCustomCompanyForm()

  return (
    <ScrollScreen
      header={<StackHeader isModal title="Add it yourself" />}
      footer={<Button label="Add to cleanup" icon="add" onPress={submitForm} />}
    >
      <AppText variant="caption" color="neutral">
        You get letters, deadlines and reminders for it, but no score or guide.
      </AppText>
      <View>
        <TextField
          label="Company name"
          placeholder="Who has your data?"
          autoCorrect={false}
          maxLength={MAX_COMPANY_NAME_LENGTH}
          value={form.name}
          error={errors.name?.[0]}
          onChangeText={(name) => changeForm({ name })}
        />
        {form.email === '' && form.website === '' && (
          <>
            <CatalogMatches query={form.name} onSelect={openCatalogCompany} />
            <ContactMatches query={form.name} onSelect={changeForm} />
          </>
        )}
        <TextField
          {...LITERAL_INPUT_PROPS}
          label="Website"
          isOptional
          inputMode="url"
          placeholder="example.com"
          value={form.website}
          error={errors.website?.[0]}
          onChangeText={(website) => changeForm({ website })}
          onBlur={prefillFromWebsite}
        />
        <TextField
          {...LITERAL_INPUT_PROPS}
          label="Privacy or support email"
          isOptional
          inputMode="email"
          placeholder="Often in its privacy policy"
          value={form.email}
          error={errors.email?.[0]}
          onChangeText={(email) => changeForm({ email })}
        />
      </View>
      <DiscardGuard hasUnsavedText={hasUnsavedText} />
    </ScrollScreen>
  )
}
