import { iftttInputSchema } from '@/domain/ifttt';
import { hasErrorKind } from '@/services/connectionError';
import { sendIftttEvent } from '@/services/ifttt/iftttClient';

import type { IftttCommands } from '../engine';
import type { EngineContext } from '../engineContext';
import { IFTTT_SECRET_KEY } from '../secrets';
import { applyEdit } from './stateChanges';

export function createIftttCommands(context: EngineContext): IftttCommands {
  const { dependencies, logger, secrets } = context;
  return {
    async saveIfttt(input) {
      const { key, ...config } = iftttInputSchema.parse(input);
      if (key) await secrets.setSecret(IFTTT_SECRET_KEY, key);
      await applyEdit(context, (draft) => {
        const hasKey = key !== '' || draft.ifttt.hasKey;
        draft.ifttt = { ...config, hasKey, enabled: config.enabled && hasKey };
      });
    },

    async removeIftttKey() {
      await applyEdit(context, (draft) => {
        draft.ifttt.hasKey = false;
        draft.ifttt.enabled = false;
      });
      await secrets.deleteSecret(IFTTT_SECRET_KEY);
    },

    async sendIftttTestEvent(input) {
      const config = iftttInputSchema.parse(input);
      const key = config.key || (await secrets.getSecret(IFTTT_SECRET_KEY));
      if (!key) return 'unauthorized';
      try {
        await sendIftttEvent(dependencies, key, config.startEvent, ['test']);
        return 'sent';
      } catch (error) {
        logger.logError('Sending the IFTTT test event', error);
        return hasErrorKind(error, 'unauthorized') ? 'unauthorized' : 'unreachable';
      }
    },
  };
}
