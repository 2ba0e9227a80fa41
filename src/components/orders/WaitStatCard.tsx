import {formatMinutes} from '../../domain/time';
import {StatCard} from '../StatCard';

export function WaitStatCard({waitMinutes}: {waitMinutes: number | null}) {
  return (
    <StatCard
      label="Typical wait"
      icon="timer-outline"
      value={waitMinutes === null ? '–' : formatMinutes(waitMinutes)}
      detail="From paid to ready"
    />
  );
}
