import { useNavigation } from '@react-navigation/native'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@/components/Button'
import HeroPanel from '@/components/HeroPanel'
import LightStatusBar from '@/components/LightStatusBar'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import VehicleIllustration from '@/components/VehicleIllustration'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import type { RootStackParamList } from '@/navigation/types'
import LanguageControl from '@/screens/settings/LanguageControl'
import UnitSystemControl from '@/screens/settings/UnitSystemControl'
import { lightColors } from '@/theme/colors'
import { PAGE_MARGIN, radius, spacing } from '@/theme/metrics'

const OnboardingScreen = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const insets = useSafeAreaInsets()
  const { updateSettings } = useSettings()

  const completeOnboarding = (routeNames: (keyof RootStackParamList)[]) => {
    updateSettings({ hasCompletedOnboarding: true })
    navigation.reset({ index: routeNames.length - 1, routes: routeNames.map((name) => ({ name })) })
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <LightStatusBar />
      <HeroPanel style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
        <Stack gap="none">
          <Text variant="figureHero" role="heading" allowFontScaling={false}>
            Rennbuch
          </Text>
          <Text variant="title" color="accentText">
            {translate('onboarding.tagline')}
          </Text>
        </Stack>
        <VehicleIllustration bodyStyle="sports" paintColor={lightColors.accent} />
        <Text variant="secondary">{translate('onboarding.makes')}</Text>
      </HeroPanel>
      <Stack gap="lg" style={[styles.form, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Stack>
          <LanguageControl />
          <UnitSystemControl />
        </Stack>
        <Stack gap="sm">
          <Button
            label={translate('onboarding.skip')}
            onPress={() => completeOnboarding(['Tabs'])}
          />
          <Button
            variant="secondary"
            label={translate('onboarding.signIn')}
            onPress={() => completeOnboarding(['Tabs', 'SignIn'])}
          />
        </Stack>
      </Stack>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  form: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.lg },
})

export default OnboardingScreen
