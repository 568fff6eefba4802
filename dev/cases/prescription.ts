import { readPrescription, type ReadSchedule } from '../../src/core/prescription';

interface Answer {
  lang: string;
  drugs: { name: string; strength: number | null; unit: string | null; schedule: ReadSchedule | null }[];
}

export function answer({ uiLang, text }: { uiLang: string; text: string }): Answer {
  const { language, drugs } = readPrescription(text, uiLang);
  return {
    lang: language,
    drugs: drugs.map(({ name, strength, schedule }) => ({
      name: name.value,
      strength: strength?.value.amount ?? null,
      unit: strength?.value.unit ?? null,
      schedule: schedule?.value ?? null,
    })),
  };
}
