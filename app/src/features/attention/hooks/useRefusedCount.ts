import { useQueue } from '../../../services/workspace';

export const useRefusedCount = () =>
  useQueue(entries => entries.filter(entry => entry.state === 'refused').length);
