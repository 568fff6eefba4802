import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { followUpsOf, isUrgent, type Knowledge } from '../../core/assistant';
import { byId, chunks } from '../../core/lists';
import { addMessages, clearMessages, recentMessages, type ChatMessage } from '../../db/chat';
import { useNotices } from '../../design';
import { plainText } from '../../design/markdown/escape';
import { useWording } from '../../i18n';
import { useMoment, useRecords, useRuntime, useSettings, useWrite } from '../../runtime';
import { answerQuestion, type Question } from './answers';
import { useLowStock } from './useLowStock';

const TURNS_IN_A_PAGE = 8;

export interface Turn {
  question: ChatMessage;
  answer: ChatMessage;
}

export interface Chat {
  history: UseQueryResult<ChatMessage[]>;
  turns: Turn[];
  /** True until something is asked on this day, in this mode and language. */
  greets: boolean;
  hasEarlier: boolean;
  showEarlier(): void;
  /** Resolves to whether the question was answered. */
  ask(text: string, question: Question, knowledge: Knowledge): Promise<boolean>;
  clear(): Promise<boolean>;
}

export function useChat(): Chat {
  const { t, language } = useWording();
  const { mode } = useSettings();
  const { today } = useMoment();
  const runtime = useRuntime();
  const write = useWrite();
  const notices = useNotices();
  const lowStock = useLowStock();
  const [limit, setLimit] = useState(TURNS_IN_A_PAGE);
  // An answer shows before it is saved, and stays when saving fails.
  const [unsaved, setUnsaved] = useState<ChatMessage[]>([]);
  const [askedIn, setAskedIn] = useState<string>();
  const occasion = `${today} ${mode} ${language}`;

  const history = useRecords(['chat', limit], (db) => recentMessages(db, 2 * (limit + 1)));
  const messages = [...byId([...(history.data ?? []), ...unsaved]).values()];
  const turns = chunks(messages, 2).flatMap(([question, answer]) =>
    question && answer ? { question, answer } : [],
  );

  async function save(pair: ChatMessage[]): Promise<void> {
    setUnsaved((shown) => [...shown, ...pair]);
    if (await write((db) => addMessages(db, pair)))
      setUnsaved((shown) => shown.slice(shown.findLastIndex((message) => pair.includes(message)) + 1));
  }

  async function ask(text: string, question: Question, knowledge: Knowledge): Promise<boolean> {
    const answer = await answerQuestion(runtime, knowledge, question).catch(() =>
      notices.fail(t('common.loadFailed')),
    );
    if (!answer) return false;
    const { device, clock } = runtime.services;
    const blank = {
      chips: [],
      action: null,
      urgent: false,
      refillMedicationId: null,
      createdAt: clock.now(),
    };
    const { entry, medicationIds } = question;
    void save([
      { ...blank, id: device.newId(), role: 'user', text },
      {
        ...blank,
        id: device.newId(),
        role: 'assistant',
        text: answer.text,
        chips: followUpsOf(entry, mode),
        action: answer.step,
        urgent: isUrgent(entry),
        refillMedicationId: lowStock.find(({ id }) => medicationIds.includes(id))?.id ?? null,
      },
    ]);
    setAskedIn(occasion);
    notices.announce(plainText(answer.text));
    return true;
  }

  return {
    history,
    turns: turns.slice(-limit),
    greets: turns.length === 0 || askedIn !== occasion,
    hasEarlier: turns.length > limit,
    showEarlier: () => setLimit(limit + TURNS_IN_A_PAGE),
    ask,
    clear() {
      setUnsaved([]);
      return write(clearMessages);
    },
  };
}
