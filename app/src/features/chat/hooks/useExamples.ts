import { useQuery } from '@tanstack/react-query';
import { useMember, useSend } from '../../../services/workspace';

/** Messages that this member could send, about their own records. */
export function useExamples(jobId?: string) {
  const send = useSend();
  const { role, language } = useMember();
  const { data, isLoading } = useQuery({
    queryKey: ['chatExamples', role, language, jobId],
    queryFn: () =>
      send<{ examples: string[] }>({ path: `/chat/examples${jobId ? `?jobId=${jobId}` : ''}` }),
  });
  return { examples: data?.examples ?? [], isLoading };
}
