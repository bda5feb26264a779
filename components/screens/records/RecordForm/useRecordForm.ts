import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';
import {recordFormSchema} from './recordFormSchema';

type RecordFormValues = z.input<typeof recordFormSchema>;
export type RecordFormHandle = UseFormReturn<RecordFormValues, unknown, z.output<typeof recordFormSchema>>;

export function useRecordForm(defaultValues: RecordFormValues): RecordFormHandle {
  return useForm({defaultValues, resolver: zodResolver(recordFormSchema)});
}
