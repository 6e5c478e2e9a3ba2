import { useFormValues } from '../../../shell/form-drafts';
import { useLeaveGuard } from '../../../shell/leaving';

/** Text input state. While `isUnsaved(text)`, a lock stores it as a draft, and leaving asks first. */
export function useDraftText(isUnsaved: (text: string) => boolean) {
  const { values, setValues, isDirty } = useFormValues(
    { text: '' },
    ({ text }) => text.trim() !== '' && isUnsaved(text),
  );
  useLeaveGuard(isDirty);
  return { text: values.text, setText: (text: string) => setValues({ text }), isDirty };
}
