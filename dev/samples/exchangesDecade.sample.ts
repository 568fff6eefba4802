import { saveSessions } from '../../src/db/sessions';
import type { Sample } from './sample';
import { exchangeHistory } from './sessionHistory';

export default {
  label: 'Exchanges, ten years',
  mode: 'kidney',
  fill: (db, moment) => saveSessions(db, exchangeHistory(moment, 3652)),
} satisfies Sample;
