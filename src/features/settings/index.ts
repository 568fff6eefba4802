export { LanguageChoices } from './LanguageChoices';
export { ModeChoices } from './ModeChoices';
export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
export { ShowNamesToggle } from './ShowNamesToggle';
