import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useFormatter } from '@/hooks/use-formatter';
import { dayCountSchema } from '@/lib/khatma';

const formSchema = z.object({ dayCount: dayCountSchema });

export type DayCountForm = Pick<
  UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>,
  'control' | 'handleSubmit'
> & {
  presets: readonly number[];
  selectPreset: (dayCount: number) => void;
  /** Undefined while the text is invalid. */
  dayCount: number | undefined;
  /** Whether the field holds typed text that is not one of `presets`. */
  hasCustomText: boolean;
};

/** The state of a `DayCountField`. */
export function useDayCountForm(presets: readonly number[], defaultDayCount: number): DayCountForm {
  const { formatNumber } = useFormatter();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dayCount: formatNumber(defaultDayCount) },
  });
  const text = useWatch({ control, name: 'dayCount' });
  const dayCount = dayCountSchema.safeParse(text).data;
  return {
    control,
    handleSubmit,
    presets,
    selectPreset: (preset) => setValue('dayCount', formatNumber(preset), { shouldValidate: true }),
    dayCount,
    hasCustomText: text.trim() !== '' && !presets.some((preset) => preset === dayCount),
  };
}
