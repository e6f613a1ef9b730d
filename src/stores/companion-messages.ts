import { DUA_PRESET_IDS, type DuaPresetId, type PresetId } from '@contract/presets';

import { getErrorCode } from '@/services/companions/get-error-code';

import { callBackend } from './backend-requests';
import { getFormatter } from './formatter';
import { showToast } from './toast-store';

type MessageDraft = {
  /** Keep it across retries: the server sends and counts a reminder once per id. */
  messageId: string;
  recipientId: string;
  presetId: PresetId;
  note: string;
};

function isDuaPreset(presetId: PresetId): presetId is DuaPresetId {
  return DUA_PRESET_IDS.some((duaId) => duaId === presetId);
}

/** Sends a du'a or a reminder, whichever `presetId` belongs to, and confirms it with a toast. */
export async function sendMessage({ messageId, recipientId, presetId, note }: MessageDraft): Promise<void> {
  const { t } = getFormatter();
  if (!isDuaPreset(presetId)) {
    const { remainingCount } = await callBackend((backend) =>
      backend.sendReminder({ messageId, recipientId, presetId, note }),
    );
    showToast({ message: t('companions.send.reminderSent', { value: remainingCount }) });
    return;
  }
  try {
    await callBackend((backend) => backend.sendDua({ recipientId, presetId, note }));
    showToast({ message: t('companions.send.duaSent') });
  } catch (error) {
    // Firestore still holds a du'a that timed out, so offering a retry would send it twice.
    if (getErrorCode(error) !== 'timeout') throw error;
    showToast({ message: t('companions.send.duaDelayed') });
  }
}
