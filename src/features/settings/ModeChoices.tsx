import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplets from 'lucide-react-native/icons/droplets';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { MODES } from '../../core/settings';
import { Column, IconTile, Tap, TitledText, themed, useColors } from '../../design';
import { useWording } from '../../i18n';
import { useChangeSettings, useSettings } from '../../runtime';

const ICONS = { regular: Pill, hrt: Syringe, kidney: Droplets };

export function ModeChoices(): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const colors = useColors();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Column role="radiogroup" aria-label={t('onboarding.mode')}>
      {MODES.map((mode) => {
        const chosen = mode === settings.mode;
        return (
          <Tap
            key={mode}
            role="radio"
            aria-checked={chosen}
            label={t(`mode.${mode}`)}
            accessibilityHint={t(`mode.${mode}Hint`)}
            onPress={() => change({ mode })}
            style={[styles.option, chosen && styles.chosen]}
          >
            <IconTile icon={ICONS[mode]} />
            <TitledText weight="bold" subtitle={t(`mode.${mode}Hint`)}>
              {t(`mode.${mode}`)}
            </TitledText>
            {chosen ? <CircleCheck color={colors.accent} /> : <Circle color={colors.border} />}
          </Tap>
        );
      })}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.accent },
}));
