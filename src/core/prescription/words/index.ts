import type { Language } from '../../languages';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { id } from './id';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { th } from './th';
import { vi } from './vi';
import type { WordList } from './wordList';
import { zh } from './zh';

export const WORDS: Record<Language, WordList> = { vi, en, es, fr, de, pt, zh, ja, ko, id, ar, th };
