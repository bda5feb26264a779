import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {performerInputSchema, type PerformerInput} from '@/services/PerformerService/performerInputSchema';

export function usePerformerForm({name, group, color, archived}: PerformerInput): UseFormReturn<PerformerInput> {
  return useForm<PerformerInput>({
    defaultValues: {name, group: group ?? '', color, archived},
    resolver: zodResolver(performerInputSchema),
  });
}
