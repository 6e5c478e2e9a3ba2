/**
 * Exact answers about Insights and Reminders. A question is parsed by rules into a `FigureQuery`,
 * which holds names and dates but no amount, reading or dose status. The chat stores only the query,
 * and the view runs it, so no prompt built from the chat can contain a value.
 */
export { parseFigureQuestion } from './parse';
export { runFigureQuery } from './run';
export type { FigureQuery } from './topics';
export { joinFields } from './topics/topic';
