import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '@/hooks/useAction';
import { useMoney } from '@/hooks/useSettings';
import { createOptionalAmountSchema } from '@/lib/domain/money/amountSchema';
import { useCompleteOnboardingMutation } from '@/store/household';

export function useOnboardingController() {
  const { amountFormat } = useMoney();
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ budget: createOptionalAmountSchema(amountFormat) })),
    defaultValues: { budget: '' },
  });
  const completing = useAction((budget: number | null) => completeOnboarding(budget).unwrap());

  return {
    control: form.control,
    isSaving: completing.isRunning,
    errorMessage: completing.errorMessage,
    submit: () => void form.handleSubmit(({ budget }) => completing.run(budget))(),
    skip: () => void completing.run(null),
  };
}
