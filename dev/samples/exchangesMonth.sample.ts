import { saveSessions } from '../../src/db/sessions';
import type { Sample } from './sample';
import { exchangeHistory } from './sessionHistory';

export default {
  label: 'Exchanges, one month',
  mode: 'kidney',
  fill: (db, moment) => saveSessions(db, exchangeHistory(moment, 30)),
} satisfies Sample;
