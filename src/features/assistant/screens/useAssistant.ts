import { useStore } from 'zustand';
import { assistantOf } from '..';
import { useDevice } from '../../../shell/phone';
import { useSession } from '../../../shell/session';

export const useAssistant = () => assistantOf(useSession(), useDevice());

export const useModelState = () => useStore(useAssistant().model.state);
