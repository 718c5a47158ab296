import { useUsage } from '../../tools/queries/billing';
import { useRegenerate } from '../../tools/queries/cards';
import { useServices } from '../../tools/ServicesContext';

const describeCost = (usage) => {
  if (usage?.unlimited) return 'This is included in your subscription.';
  const used = usage ? ` (${usage.advancedUsed} of ${usage.limit} used this month)` : '';
  return `This costs 1 action${used}.`;
};

/** Returns a function that states the cost, regenerates if confirmed and resolves with the answer. */
export const useConfirmRegenerate = (captureId) => {
  const { dialogs } = useServices();
  const { data: usage } = useUsage();
  const regenerate = useRegenerate();

  return async ({ title, sourceLanguage }) => {
    const isConfirmed = await dialogs.confirm({
      title,
      message: `${describeCost(usage)} Anything you edited, ticked, saved, reviewed or set a reminder for stays, and what you removed stays removed. The rest is replaced.`,
      confirmLabel: 'Regenerate',
    });
    if (isConfirmed) regenerate.mutate({ captureId, sourceLanguage });
    return isConfirmed;
  };
};
