import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import type { Session } from '../../../core/dialysis/session';
import type { SaveAnswers, SaveOutcome } from '../../../db/sessionsChanges';
import { Button, Column, IconTile, Row, Sheet, Text } from '../../../design';
import { useWording, whenText } from '../../../i18n';
import { useMoment } from '../../../runtime';

interface Props {
  outcome: SaveOutcome;
  onAnswer(answers: SaveAnswers): unknown;
  onClose(): void;
}

const TITLES = {
  doubts: 'dialysis.doubt.title',
  scope: 'dialysis.scope.editTitle',
  saved: 'dialysis.saved',
} as const;

function ScopeQuestion({
  following,
  onAnswer,
}: Pick<Props, 'onAnswer'> & { following: Session[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const first = Math.min(...following.map(({ scheduledStart }) => scheduledStart));
  const when = whenText(first, useMoment(), wording);
  return (
    <>
      <Text color="muted">{t('dialysis.scope.editBody', { count: following.length, when })}</Text>
      <Column>
        {(['one', 'following'] as const).map((scope) => (
          <Button
            key={scope}
            kind={scope === 'one' ? 'primary' : 'tinted'}
            label={t(`dialysis.scope.${scope}`)}
            onPress={() => onAnswer({ confirmed: true, scope })}
          />
        ))}
      </Column>
    </>
  );
}

/** What a save asks or tells. One sheet serves each step, since iOS cannot open a modal while another closes. */
export function OutcomeSheet({ outcome, onAnswer, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  if (outcome.kind === 'timeTaken') return null;
  return (
    <Sheet title={t(TITLES[outcome.kind])} onClose={onClose}>
      {outcome.kind === 'doubts' && (
        <>
          {outcome.doubts.map((doubt, index) => (
            <Text key={index}>{t(`dialysis.doubt.${doubt.kind}`, { replace: doubt })}</Text>
          ))}
          <Column>
            <Button label={t('dialysis.doubt.confirm')} onPress={() => onAnswer({ confirmed: true })} />
            <Button kind="tinted" label={t('leave.keep')} onPress={onClose} />
          </Column>
        </>
      )}
      {outcome.kind === 'scope' && <ScopeQuestion following={outcome.following} onAnswer={onAnswer} />}
      {outcome.kind === 'saved' && (
        <>
          <Row gap="md" align="start">
            <IconTile icon={HeartPulse} tone="caution" />
            <Text>
              {t('dialysis.pressureNote', {
                readings: format.list(
                  outcome.pressures.map((one) => format.pressure(one.systolic, one.diastolic)),
                ),
              })}
            </Text>
          </Row>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
