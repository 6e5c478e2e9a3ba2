export { lockMachine } from './machine';
