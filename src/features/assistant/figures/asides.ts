import { createScanner } from './scanner';

const CLAUSE_BOUNDARY = /(?<=[.?!,;:…])\s+|\s+-+\s+|\s*—\s*|\s+–\s+/;
const ASIDE_START =
  'i|my|it|feeling|feels|trying|doing|off to|seeing|sorry|lost|can not|the (?:doctor|gp|nurse)';
/** With one of these, a clause may narrow the question or be a question itself. */
const RESTRICTING_WORDS =
  'mean|only|ignor\\w+|exclud\\w+|includ\\w+|except|without|count\\w*|interested|care|want|asking about|how|what|when|which|\\S*\\d\\S*';

function isAside(clause: string): boolean {
  const scanner = createScanner(clause);
  return (
    !clause.endsWith('?') && scanner.startsWith(ASIDE_START) && !scanner.contains(RESTRICTING_WORDS)
  );
}

/** Separates a question from remarks around it, as in "I feel awful. How did I sleep last night?". */
export function splitAsides(message: string): { question: string; asides: string[] } {
  const clauses = message.trim().split(CLAUSE_BOUNDARY);
  return {
    question: clauses.filter((clause) => !isAside(clause)).join(' '),
    asides: clauses.filter(isAside),
  };
}
