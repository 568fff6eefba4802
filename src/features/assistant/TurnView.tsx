import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import type { ChatMessage } from '../../db/chat';
import { Button, Card, CardHeading, Column, Row, Text, corner, space, themed, useColors } from '../../design';
import { Markdown } from '../../design/markdown/Markdown';
import { useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';
import { NEXT_STEPS } from './nextSteps';
import { Questions, type Asker } from './Questions';
import { Refills } from './Refills';
import type { Turn } from './useChat';

function QuestionBubble({ text, createdAt }: Pick<ChatMessage, 'text' | 'createdAt'>): ReactNode {
  const wording = useWording();
  const { zone, today } = useMoment();
  return (
    <Column align="end" gap="xs">
      <Text size="small" color="muted">
        {whenText(createdAt, { zone, today }, wording)}
      </Text>
      <Column style={useStyles().question}>
        <Text color="onHeader" weight="semibold">
          {text}
        </Text>
      </Column>
    </Column>
  );
}

function NextStepButton({ action }: Pick<ChatMessage, 'action'>): ReactNode {
  const { t } = useWording();
  const step = NEXT_STEPS.find(({ name }) => name === action);
  return (
    step && (
      <Button
        compact
        kind="tinted"
        label={t(`assistant.step.${step.name}`)}
        onPress={() => router.navigate(step.href)}
      />
    )
  );
}

function ConsultLine(): ReactNode {
  const { t } = useWording();
  return (
    <Row>
      <Stethoscope size={16} color={useColors().muted} />
      <Column fill>
        <Text size="small" color="muted">
          {t('assistant.consult')}
        </Text>
      </Column>
    </Row>
  );
}

function AnswerCard({ answer, latest }: { answer: ChatMessage; latest: boolean }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { text, action, urgent, refillMedicationId } = answer;
  const refills = latest ? <Refills /> : refillMedicationId !== null && <Refills only={refillMedicationId} />;
  return (
    <Card role="article" style={[styles.answer, urgent && styles.urgent]}>
      {urgent && <CardHeading icon={Siren} tone="danger" title={t('assistant.urgent')} />}
      <Markdown text={text} />
      {!urgent && refills}
      <NextStepButton action={action} />
      <ConsultLine />
    </Card>
  );
}

interface Props extends Turn {
  /** Nothing follows it in the chat. */
  latest: boolean;
  asker: Asker;
}

export function TurnView({ question, answer, latest, asker }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Column style={useStyles().turn}>
      <QuestionBubble text={question.text} createdAt={question.createdAt} />
      <AnswerCard answer={answer} latest={latest} />
      <Questions label={t('assistant.followUps')} entries={answer.chips} asker={asker} />
    </Column>
  );
}

const useStyles = themed((colors) => ({
  turn: { gap: 12 },
  question: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corner.card,
    borderBottomEndRadius: space.sm,
    backgroundColor: colors.header,
  },
  answer: { gap: 12, borderTopStartRadius: space.sm },
  urgent: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
