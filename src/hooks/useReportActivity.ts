import {createContext, useContext} from 'react';

export const ReportActivityContext = createContext(() => {});

/** Returns a function that restarts the idle timeout, for input that is not a touch in the app. */
export function useReportActivity(): () => void {
  return useContext(ReportActivityContext);
}
