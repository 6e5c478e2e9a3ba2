import { setExportInterrupted, wasExportInterrupted } from '../session/export-job';
import { countFormDrafts } from '../session/form-drafts';
import { useResumeForm } from '../shell/form-drafts';
import { useLive } from '../shell/live';
import { useSpace } from '../shell/session';
import { Banner } from '../ui';

/** Reports the forms and exports that a lock interrupted. It shows none of their content. */
export function InterruptionBanners() {
  const space = useSpace();
  const resumeForm = useResumeForm();
  const draftCount = useLive(countFormDrafts) ?? 0;
  const hasInterruptedExport = useLive(wasExportInterrupted);
  return (
    <>
      {draftCount > 0 && (
        <Banner
          title={
            draftCount === 1 ? 'A form is not saved yet' : `${draftCount} forms are not saved yet`
          }
          message="The app locked, and kept what you had typed."
          action={{ label: 'Continue editing', onPress: resumeForm }}
        />
      )}
      {hasInterruptedExport && (
        <Banner
          kind="warning"
          title="An export was cut short"
          message="The app locked before all of it was written. Export it again."
          action={{ label: 'Got it', onPress: () => setExportInterrupted(space, false) }}
        />
      )}
    </>
  );
}
