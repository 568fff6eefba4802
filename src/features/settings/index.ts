export { LanguageChoices } from './LanguageChoices';
export { ModeChoices } from './ModeChoices';
export { ShowNamesToggle } from './ShowNamesToggle';
