import { existsSync } from 'node:fs';

export default function requireModel() {
  if (!existsSync(process.env.PREVIEW_MODEL ?? ''))
    throw new Error('PREVIEW_MODEL must be the path of an instruction-tuned GGUF file');
}
