import { createActorContext } from '@xstate/react';
import { lockMachine } from '..';

export const LockActor = createActorContext(lockMachine);
