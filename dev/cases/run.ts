// Answers one JSON input per line. Each kind is a file beside this one that exports `answer`.
import { createInterface } from 'node:readline';

async function run(kind: string | undefined): Promise<void> {
  const { answer }: { answer: (input: unknown) => unknown } = await import(`./${kind}.ts`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(answer(JSON.parse(line))));
  }
}

void run(process.argv[2]);
