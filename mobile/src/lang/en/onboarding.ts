export const onboarding = {
  tagline: 'Every part, every lap, every service.',
  makes: 'The logbook for your Audi, BMW, Mercedes-Benz, Porsche or Volkswagen.',
  signIn: 'Sign in to back up your garage',
  skip: 'Start without an account',
}
