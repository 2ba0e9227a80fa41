import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme/tokens';

/** One row of Home's Needs attention list. */
export interface AttentionItem {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress(): void;
}
