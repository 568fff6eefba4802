import type { ReactNode } from 'react';
import { LANGUAGES } from '../../core/languages';
import { Choices } from '../../design';
import { LANGUAGE_NAMES, useWording } from '../../i18n';
import { useChangeSettings } from '../../runtime';

export function LanguageChoices(): ReactNode {
  const { t, language } = useWording();
  const change = useChangeSettings();
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Choices
      label={t('onboarding.language')}
      options={options}
      value={language}
      onChange={(language) => change({ language })}
    />
  );
}
