import type { Sample } from './sample';

export default { label: 'Empty', mode: 'regular', fill: async () => {} } satisfies Sample;
