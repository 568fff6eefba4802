import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readDocuments(name: string) {
  return readFileSync(join(__dirname, '../../../../test/documents', `${name}.jsonl`), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
