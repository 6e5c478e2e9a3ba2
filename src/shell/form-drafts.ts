import { StackActions, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { popFormDraft, pushFormDraft, type FormDraft } from '../session/form-drafts';
import type { Session } from '../session/session';
import { useAppNavigation } from './routes';
import { useSession } from './session';

/** Passes resumed values to their form by `getFormKey`, because route parameters hold no content. */
const getResumedValues = (session: Session) =>
  session.single(getResumedValues, () => new Map<string, unknown>());

const getFormKey = ({ routeName, routeParams }: Omit<FormDraft, 'values'>) =>
  JSON.stringify([routeName, routeParams]);

/** Returns a function that opens the form of the newest stored draft. */
export function useResumeForm(): () => Promise<void> {
  const session = useSession();
  const navigation = useAppNavigation();
  return async () => {
    const draft = await popFormDraft(session.space);
    if (!draft) return;
    getResumedValues(session).set(getFormKey(draft), draft.values);
    navigation.dispatch(StackActions.push(draft.routeName, draft.routeParams as object));
  };
}

/**
 * Form state that starts from a resumed draft if there is one, and is stored at a lock if dirty.
 * Without `checkDirty`, it is dirty when it differs from `initialValues`.
 */
export function useFormValues<Values extends object>(
  initialValues: Values,
  checkDirty?: (values: Values) => boolean,
) {
  const session = useSession();
  const { name: routeName, params: routeParams } = useRoute();
  const formKey = getFormKey({ routeName, routeParams });
  const resumedValues = getResumedValues(session);
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const [values, setValues] = useState<Values>({
    ...initialValues,
    ...(resumedValues.get(formKey) as Values | undefined),
  });
  const isDirty = checkDirty?.(values) ?? JSON.stringify(values) !== initialJson;

  useEffect(() => void resumedValues.delete(formKey), [resumedValues, formKey]);
  useEffect(() => {
    if (!isDirty) return;
    const draft = { routeName, routeParams, values };
    return session.beforeClose(() => pushFormDraft(session.space, draft));
  }, [session, isDirty, routeName, routeParams, values]);

  return { values, setValues, isDirty };
}
