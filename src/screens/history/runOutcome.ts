import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/theme';
import type { RunLog } from '@/domain/runLog';

import { type Explanation, formatEventSubjects, REASON_EXPLAINERS } from './runReasons';

interface RunOutcome extends Explanation {
  icon: IconName;
  color: ColorName;
}

function describeCompletion(run: RunLog): RunOutcome {
  const unplayedNames = formatEventSubjects(run, 'notPlayed');
  if (unplayedNames !== '') {
    const cause = 'The bridge played its own lights. The others need your phone, which was off or asleep.';
    return { icon: 'warning-outline', color: 'warning', summary: `${unplayedNames} stayed off`, cause };
  }
  const unresponsiveNames = formatEventSubjects(run, 'notResponding');
  if (unresponsiveNames === '') {
    const cause =
      run.targetNames.length > 0
        ? 'The sunrise played without a problem.'
        : 'In IFTTT / Tasker only mode, a sunrise controls no lights.';
    return { icon: 'checkmark-circle-outline', color: 'success', summary: 'Completed', cause };
  }
  return {
    icon: 'warning-outline',
    color: 'warning',
    summary: `${unresponsiveNames} didn't respond`,
    cause: 'The sunrise played, but not every light answered.',
    fix: {
      title: 'Check the wall switch',
      advice: 'A smart light needs power all night',
      destination: 'Lights',
    },
  };
}

export function describeOutcome(run: RunLog): RunOutcome {
  if (run.reason !== null) {
    const explanation = REASON_EXPLAINERS[run.reason](run);
    return run.state === 'failed'
      ? { icon: 'alert-circle-outline', color: 'danger', ...explanation }
      : { icon: 'remove-circle-outline', color: 'textSecondary', ...explanation };
  }
  if (run.state === 'done') return describeCompletion(run);
  return { icon: 'sunny', color: 'accent', summary: 'In progress', cause: "This sunrise hasn't ended yet." };
}
