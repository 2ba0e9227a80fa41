import {type RefObject, useState} from 'react';
import {Banner} from '../components/Banner';
import {summarizeProblems} from '../components/printing/describeProblem';
import {PrintProblemsSheet} from '../components/printing/PrintProblemsSheet';
import {needsAttention} from '../domain/printing/jobs';
import {usePrintJobs} from '../hooks/usePrintJobs';
import {useValueAfterTouches} from './alarms/useValueAfterTouches';

/** The banner moves the screen, so it appears only in a pause after `lastTouchMs`. */
export function PrintProblemBanner({
  lastTouchMs,
}: {
  lastTouchMs: RefObject<number>;
}) {
  const problems = usePrintJobs(needsAttention);
  const hasProblems = problems.length > 0;
  const isVisible =
    useValueAfterTouches(hasProblems, lastTouchMs) && hasProblems;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isVisible && (
        <Banner
          tone="danger"
          icon="print-outline"
          message={summarizeProblems(problems)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PrintProblemsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
