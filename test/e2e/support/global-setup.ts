export { buildPreview as default } from '../../../dev/built-preview';
