export { assistantOf } from './assistant';
export { isModelReady } from './model/state';
export { suggestTranslations } from './tasks/translations';
