import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findById } from '@/domain/collections';
import { getConnectionName } from '@/domain/connection';
import type { LightTarget } from '@/domain/light';
import { expandTargets } from '@/domain/targetExpansion';
import type { EngineStatus } from '@/engine/engine';
import { formatNames } from '@/hooks/textFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';

import { InlineNote, type NoteTone } from './InlineNote';

const CONNECTION_NOUNS = { hue: 'bridge', lifx: 'LIFX account' };

function formatMissingTargets(missingTargets: LightTarget[], { connections }: EngineStatus): string | null {
  const [target] = missingTargets;
  if (!target) return null;
  const names = formatNames(missingTargets.map(({ name }) => name));
  if (missingTargets.length > 1) return `${names} are no longer available`;
  const connection = findById(connections, target.parentId);
  return connection
    ? `${names} is no longer on ${getConnectionName(connection)}`
    : `${names} was removed with its ${CONNECTION_NOUNS[target.source]}`;
}

function getNote(targetIds: string[], status: EngineStatus): { tone: NoteTone; text: string } | null {
  if (status.settings.iftttOnlyMode) return null;
  const missingTargets = status.targets.filter(({ id, missing }) => missing && targetIds.includes(id));
  const cause = formatMissingTargets(missingTargets, status);
  if (expandTargets(targetIds, status.targets).length === 0) {
    return { tone: 'error', text: `No lights: ${cause ?? 'choose at least one'}` };
  }
  return cause === null ? null : { tone: 'warning', text: cause };
}

interface MissingTargetsNoteProps {
  targetIds: string[];
  style?: StyleProp<ViewStyle>;
}

/** Names the chosen targets that are gone, and says if no light is left. Renders nothing otherwise. */
export function MissingTargetsNote({ targetIds, style }: MissingTargetsNoteProps): ReactNode {
  const note = useEngineStatus((status) => getNote(targetIds, status));
  if (!note) return null;
  return (
    <InlineNote tone={note.tone} style={style}>
      {note.text}
    </InlineNote>
  );
}
